import type { ReactElement } from 'react';

import { messages } from '../../i18n';
import type {
  RestoreCounts,
  RestoreFailure,
  RestoreResult,
} from '../../services/backup/restoreService';
import { Dialog } from '../ui';

interface RestoreResultDialogProps {
  isVisible: boolean;
  result: RestoreResult;
  onClose: () => void;
}

interface DialogText {
  title: string;
  body: string;
}

export function RestoreResultDialog({
  isVisible,
  result,
  onClose,
}: RestoreResultDialogProps): ReactElement {
  const isRestored = result.outcome === 'restored';

  return (
    <Dialog
      isVisible={isVisible}
      icon={isRestored ? 'checkmark-circle-outline' : 'alert-circle-outline'}
      tone={isRestored ? 'success' : 'warning'}
      {...(isRestored ? formatCounts(result) : formatFailure(result))}
      confirmLabel={isRestored ? messages.common.done : messages.common.close}
      cancelLabel={null}
      onConfirm={onClose}
      onCancel={onClose}
    />
  );
}

function formatCounts(counts: RestoreCounts): DialogText {
  const { addedDriveCount, addedPlaceCount, changedSettingCount, existingDriveCount } = counts;
  const texts = messages.backup.restored;
  if (addedDriveCount + addedPlaceCount + changedSettingCount === 0) {
    return { title: texts.unchangedTitle, body: texts.unchanged };
  }
  const sentences = [texts.added(addedDriveCount, addedPlaceCount)];
  if (existingDriveCount > 0) sentences.push(texts.existing(existingDriveCount));
  if (changedSettingCount > 0) sentences.push(texts.settingsChanged);
  return { title: texts.title, body: sentences.join(' ') };
}

function formatFailure(failure: RestoreFailure): DialogText {
  const { failures, invalidValue } = messages.backup;
  return failure.cause === 'invalidValue'
    ? { title: invalidValue.title, body: invalidValue.body(failure.path) }
    : failures[failure.cause];
}
