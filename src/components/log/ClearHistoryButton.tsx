import { type ReactElement, useState } from 'react';

import { useApp, useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { Button, Dialog } from '../ui';

interface ClearHistoryButtonProps {
  /** Hides only the button: the dialog stays mounted, so it can finish fading out. */
  isVisible: boolean;
}

export function ClearHistoryButton({ isVisible }: ClearHistoryButtonProps): ReactElement {
  const { driveLogService } = useApp();
  const isRecording = useAppStore('recording', (state) => state.liveDrive !== null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { title, body, recordingNote, confirm } = messages.log.clearDialog;

  function handleConfirm(): void {
    setIsDialogVisible(false);
    void driveLogService.clearHistory();
  }

  return (
    <>
      {isVisible && (
        <Button
          label={messages.log.clearHistory}
          variant="plain"
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      <Dialog
        isVisible={isDialogVisible}
        icon="trash-outline"
        tone="error"
        title={title}
        body={isRecording ? `${body} ${recordingNote}` : body}
        confirmLabel={confirm}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
