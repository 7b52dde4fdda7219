import type { ReactElement } from 'react';

import { useAppStore } from '../../contexts/AppContext';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useStartRecording } from '../../hooks/useStartRecording';
import { messages } from '../../i18n';
import { getFloatingShadow, radius } from '../../theme';
import { Button, Dialog } from '../ui';

export function RecordButton(): ReactElement {
  const palette = usePalette();
  const isStarting = useAppStore('recording', (state) => state.status === 'starting');
  const { requestRecording, isBackgroundPromptVisible, resolveBackgroundPrompt } =
    useStartRecording();
  const { record, backgroundPermission } = messages.recordingControls;

  return (
    <>
      <Button
        label={record}
        icon="radio-button-on"
        size="large"
        isLoading={isStarting}
        onPress={requestRecording}
        style={{ borderRadius: radius.pill, boxShadow: getFloatingShadow(palette.shadow) }}
      />
      <Dialog
        isVisible={isBackgroundPromptVisible}
        icon="lock-closed-outline"
        title={backgroundPermission.title}
        body={backgroundPermission.body}
        confirmLabel={backgroundPermission.action}
        cancelLabel={messages.common.notNow}
        onConfirm={() => resolveBackgroundPrompt(true)}
        onCancel={() => resolveBackgroundPrompt(false)}
      />
    </>
  );
}
