import type { CarSnapshot, RecordingResult } from './carSnapshot';
import { messages } from '../../i18n';
import type { CarAction, CarAlert, CarButton, CarPanel, CarStat } from '../../types/car';
import type { Drive, FinalDriveStats } from '../../types/drive';
import type { SpeedUnit } from '../../types/settings';
import { formatDistances, formatDuration, formatSpeed, formatTravelTime } from '../../utils/format';
import { formatTimeOfDay } from '../../utils/formatDate';
import { getEndedAt } from '../recording/driveResult';
import { getRecordingWarning } from '../recording/recordingWarning';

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

export function buildRecordingAlert(result: RecordingResult, snapshot: CarSnapshot): CarAlert {
  const { speedUnit } = snapshot.settings;
  switch (result.outcome) {
    case 'saved':
      if (result.earlierEnd) return buildEarlierEndAlert(result.drive, result.earlierEnd, snapshot);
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
      return {
        icon: 'information',
        tone: 'primary',
        ...texts.discarded[result.cause],
        buttons: [DONE_BUTTON],
      };
    case 'failed': {
      const body = getRecordingWarning(snapshot.recording, speedUnit)?.body ?? '';
      return buildFailureAlert({ title: texts.saveFailed, body }, { type: 'stopRecording' });
    }
    case 'startFailed':
      return buildFailureAlert(texts.startFailed, { type: 'startRecording' });
  }
}

function buildEarlierEndAlert(
  drive: Drive,
  earlierEnd: FinalDriveStats,
  { is24Hour, settings }: CarSnapshot,
): CarAlert {
  const { title, body, endAt, keepAll } = messages.recording.earlierEnd;
  const parkedAt = formatTimeOfDay(getEndedAt(drive.startedAt, earlierEnd), is24Hour);
  const options = [
    { label: endAt(parkedAt), stats: earlierEnd, endsEarlier: true },
    { label: keepAll, stats: drive, endsEarlier: false },
  ];
  return {
    icon: 'information',
    tone: 'primary',
    title,
    body: body(parkedAt),
    stats: options.map(({ label, stats }) => ({
      label,
      quantity: formatDistances(stats.distanceM, settings.speedUnit)[0],
      secondaryQuantity: formatTravelTime(stats.durationS),
    })),
    buttons: options.map(({ label, endsEarlier }) => ({
      label,
      variant: endsEarlier ? 'filled' : 'tonal',
      action: { type: 'chooseDriveEnd', endsEarlier },
    })),
  };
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
