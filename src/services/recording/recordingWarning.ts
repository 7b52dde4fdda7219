import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { RecordingState } from '../../stores/recordingState';
import { formatKilometers, formatQuantity } from '../../utils/format';

/** A condition under which the drive is not being kept, for the phone, the car and the voice. */
export interface RecordingWarning {
  kind: 'saveFailed' | 'notStored' | 'noSignal';
  title: string;
  body: string;
}

export function getRecordingWarning({
  status,
  liveDrive,
}: RecordingState): RecordingWarning | null {
  if (liveDrive === null) return null;
  const { saveFailed, notStored, noSignal, storedPart } = messages.recording.warnings;
  const { storedDistanceM, isSignalLost } = liveDrive;
  if (storedDistanceM !== null) {
    const body = storedPart(formatQuantity(formatKilometers(storedDistanceM)));
    return status === 'saveFailed'
      ? { kind: 'saveFailed', title: saveFailed.title, body }
      : { kind: 'notStored', title: notStored, body };
  }
  if (status === 'saveFailed') return { kind: 'saveFailed', ...saveFailed };
  return isSignalLost ? { kind: 'noSignal', ...noSignal } : null;
}

/** Announces each warning that begins during a recording, when the screen may be locked. */
export function announceRecordingWarnings(
  stores: Stores,
  announceWarning: (text: string) => void,
): void {
  stores.recording.subscribe((state, previousState) => {
    const warning = state.status === 'recording' ? getRecordingWarning(state) : null;
    if (warning && warning.kind !== getRecordingWarning(previousState)?.kind) {
      announceWarning(warning.title);
    }
  });
}
