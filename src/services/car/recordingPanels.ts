import type { CarSnapshot, RecordingResult } from './carSnapshot';
import { messages } from '../../i18n';
import type { CarAction, CarAlert, CarButton, CarPanel, CarStat } from '../../types/car';
import type { SpeedUnit } from '../../types/settings';
import { formatDistances, formatDuration, formatSpeed } from '../../utils/format';

const texts = messages.car.recording;

const DONE_BUTTON: CarButton = { label: messages.common.done, action: { type: 'dismissAlert' } };

export function buildRecordingPanel({ location, recording, settings }: CarSnapshot): CarPanel {
  const { status, liveDrive } = recording;
  if (liveDrive === null) {
    return {
      stats: [],
      button: {
        label: messages.recordingControls.record,
        icon: 'record',
        isLoading: status === 'starting',
        isDisabled: location.blocker !== null,
        action: { type: 'startRecording' },
      },
    };
  }
  return {
    stats: [
      { label: texts.speed, quantity: formatSpeed(location.speedKmh, settings.speedUnit) },
      buildDistanceStat(liveDrive.stats.distanceM, settings.speedUnit),
    ],
    button: {
      label: status === 'saveFailed' ? texts.retrySave : messages.recordingControls.stop,
      variant: status === 'saveFailed' ? 'filled' : 'destructive',
      isDisabled: status === 'saving',
      action: { type: 'stopRecording' },
    },
  };
}

export function buildRecordingAlert(result: RecordingResult, speedUnit: SpeedUnit): CarAlert {
  switch (result.outcome) {
    case 'saved':
      return {
        icon: 'success',
        tone: 'success',
        ...texts.saved,
        stats: [
          buildDistanceStat(result.drive.distanceM, speedUnit),
          { label: texts.topSpeed, quantity: formatSpeed(result.drive.topSpeedKmh, speedUnit) },
          { label: texts.duration, quantity: formatDuration(result.drive.durationS) },
        ],
        buttons: [DONE_BUTTON],
      };
    case 'discarded':
      return { icon: 'information', tone: 'primary', ...texts.discarded, buttons: [DONE_BUTTON] };
    case 'failed':
      return buildFailureAlert(texts.saveFailed, { type: 'stopRecording' });
    case 'startFailed':
      return buildFailureAlert(texts.startFailed, { type: 'startRecording' });
  }
}

function buildFailureAlert(
  message: Pick<CarAlert, 'title' | 'body'>,
  retryAction: CarAction,
): CarAlert {
  return {
    icon: 'error',
    tone: 'error',
    ...message,
    buttons: [
      { label: messages.common.notNow, variant: 'tonal', action: { type: 'dismissAlert' } },
      { label: messages.common.retry, action: retryAction },
    ],
  };
}

function buildDistanceStat(distanceM: number, speedUnit: SpeedUnit): CarStat {
  const [quantity, secondaryQuantity] = formatDistances(distanceM, speedUnit);
  return { label: texts.distance, quantity, secondaryQuantity };
}
