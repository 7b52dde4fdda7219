import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ClearHistoryButton } from './ClearHistoryButton';
import { useApp } from '../../contexts/AppContext';
import { useFileTask } from '../../hooks/useFileTask';
import { messages } from '../../i18n';
import { SCREEN_MARGIN, spacing, touchTarget } from '../../theme';
import { Icon, ProgressBar, ScreenTitle, Touchable } from '../ui';

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

export function LogHeader({ hasDrives }: { hasDrives: boolean }): ReactElement {
  const { exportService } = useApp();
  const { progress, startTask } = useFileTask((onProgress) => exportService.shareCsv(onProgress));

  return (
    <>
      <ScreenTitle title={messages.log.title}>
        <View style={styles.actions}>
          {hasDrives && (
            <Touchable
              aria-label={messages.backup.exportLog}
              aria-busy={progress !== null}
              onPress={startTask}
              style={styles.exportButton}
            >
              <Icon name={SHARE_ICON} size={24} color="primaryLabel" />
            </Touchable>
          )}
          <ClearHistoryButton isVisible={hasDrives} />
        </View>
      </ScreenTitle>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={messages.backup.exporting} fraction={progress} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  exportButton: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
