import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestoreResultDialog } from './RestoreResultDialog';
import { RowGroup } from './RowGroup';
import { useApp } from '../../contexts/AppContext';
import { useFileTask } from '../../hooks/useFileTask';
import { messages } from '../../i18n';
import type { RestoreResult } from '../../services/backup/restoreService';
import { spacing } from '../../theme';
import { type IconName, IconTile, ListRow, ProgressBar, Touchable } from '../ui';

export function BackupRows(): ReactElement {
  const { exportService, restoreService } = useApp();
  // The result outlives isDialogVisible, so the dialog keeps its text while it fades out.
  const [result, setResult] = useState<RestoreResult | null>(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const backupTask = useFileTask((onProgress) => exportService.shareBackup(onProgress));
  const restoreTask = useFileTask(async (onProgress) => {
    setResult(await restoreService.restoreFromFile(onProgress));
    setIsDialogVisible(true);
  });

  return (
    <>
      <RowGroup>
        <TaskRow icon="archive-outline" {...messages.backup.backUp} {...backupTask} />
        <TaskRow icon="folder-open-outline" {...messages.backup.restore} {...restoreTask} />
      </RowGroup>
      {result && (
        <RestoreResultDialog
          isVisible={isDialogVisible}
          result={result}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

interface TaskRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  inProgress: string;
  progress: number | null;
  startTask: () => void;
}

function TaskRow({ inProgress, progress, startTask, ...rowProps }: TaskRowProps): ReactElement {
  if (progress !== null) {
    return (
      <View style={styles.progressRow}>
        <IconTile icon={rowProps.icon} />
        <View style={styles.progress}>
          <ProgressBar label={inProgress} fraction={progress} />
        </View>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={startTask}
    >
      <ListRow {...rowProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  progress: { flex: 1 },
});
