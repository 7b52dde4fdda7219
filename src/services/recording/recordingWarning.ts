import { messages } from '../../i18n';
import type { RecordingState } from '../../stores/recordingState';
import type { SpeedUnit } from '../../types/settings';
import { formatDistances, formatQuantity } from '../../utils/format';

/**
 * A condition under which the drive is not being measured or stored, for the phone, the car and the
 * voice.
 */
export interface RecordingWarning {
  kind: 'saveFailed' | 'notStored' | 'noSignal';
  title: string;
  body: string;
}

export function getRecordingWarning(
  { status, liveDrive }: RecordingState,
  speedUnit: SpeedUnit,
): RecordingWarning | null {
  if (liveDrive === null) return null;
  const { saveFailed, notStored, noSignal, storedPart } = messages.recording.warnings;
  const { storedDistanceM, isSignalLost } = liveDrive;
  if (storedDistanceM !== null) {
    const body = storedPart(formatQuantity(formatDistances(storedDistanceM, speedUnit)[0]));
    return status === 'saveFailed'
      ? { kind: 'saveFailed', title: saveFailed.title, body }
      : { kind: 'notStored', title: notStored, body };
  }
  if (status === 'saveFailed') return { kind: 'saveFailed', ...saveFailed };
  return isSignalLost ? { kind: 'noSignal', ...noSignal } : null;
}

/** The warning that begins with this state change during a recording, or null. */
export function getNewRecordingWarning(
  state: RecordingState,
  previousState: RecordingState,
  speedUnit: SpeedUnit,
): RecordingWarning | null {
  const warning = state.status === 'recording' ? getRecordingWarning(state, speedUnit) : null;
  const previousKind = getRecordingWarning(previousState, speedUnit)?.kind;
  return warning && warning.kind !== previousKind ? warning : null;
}
