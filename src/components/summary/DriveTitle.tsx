import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { MAX_TITLE_LENGTH } from '../../services/driveLog/driveLogService';
import { spacing, touchTarget } from '../../theme';
import type { Drive } from '../../types/drive';
import { formatDriveTitle } from '../../utils/formatDrive';
import { Icon, Text, TextInputDialog, Touchable } from '../ui';

/** The drive's title, which opens the rename dialog. */
export function DriveTitle({ initialDrive }: { initialDrive: Drive }): ReactElement {
  const { driveLogService } = useApp();
  const [drive, setDrive] = useState(initialDrive);
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'saveFailed'>('closed');
  const { summary } = messages.log;
  const title = formatDriveTitle(drive);

  async function saveTitle(text: string): Promise<void> {
    const renamedDrive = await driveLogService.renameDrive(drive, text);
    setDrive(renamedDrive ?? drive);
    setDialogState(renamedDrive ? 'closed' : 'saveFailed');
  }

  return (
    <>
      <Touchable
        aria-label={`${title}, ${summary.rename}`}
        onPress={() => setDialogState('open')}
        style={styles.button}
      >
        <Text variant="headline" style={styles.title}>
          {title}
        </Text>
        <Icon name="pencil" size={18} color="primaryLabel" />
      </Touchable>
      <TextInputDialog
        isVisible={dialogState !== 'closed'}
        title={summary.rename}
        label={summary.titleLabel}
        initialText={title}
        placeholder={formatDriveTitle({ ...drive, title: null })}
        maxLength={MAX_TITLE_LENGTH}
        errorMessage={dialogState === 'saveFailed' ? summary.renameFailed : undefined}
        onSave={(text) => void saveTitle(text)}
        onCancel={() => setDialogState('closed')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: touchTarget.minimum,
    marginVertical: -spacing.xs,
  },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
});
