import type { CarSnapshot } from './carSnapshot';
import { buildLocationNotice } from './locationNotice';
import { buildRecordingAlert, buildRecordingPanel } from './recordingPanels';
import { buildCarTrip } from './tripPanels';
import { messages } from '../../i18n';
import type { CarMapButton, CarMapTemplate, CarNotice } from '../../types/car';
import type { Route } from '../../types/navigation';
import { getRecordingWarning } from '../recording/recordingWarning';

const LOCK_WARNING_DURATION_S = 10;

export function buildMapTemplate(snapshot: CarSnapshot): CarMapTemplate {
  const { trip } = snapshot.navigation;
  const { isOverview, recordingResult } = snapshot.view;
  return {
    kind: 'map',
    themeId: snapshot.settings.themeId,
    cameraMode: isOverview ? 'overview' : 'headingUp',
    mapButtons: [
      { icon: 'search', label: messages.car.search.open, action: { type: 'openSearch' } },
      { icon: 'themes', label: messages.car.themes, action: { type: 'openThemes' } },
      ...(trip ? buildTripButtons(snapshot) : []),
    ],
    trip: trip && buildCarTrip(trip, snapshot),
    recordingPanel: buildRecordingPanel(snapshot),
    notice: buildMapNotice(snapshot),
    alert: recordingResult && buildRecordingAlert(recordingResult, snapshot),
  };
}

function buildTripButtons({ settings, view }: CarSnapshot): CarMapButton[] {
  return [
    {
      icon: settings.voiceOn ? 'voiceOn' : 'voiceOff',
      label: settings.voiceOn ? messages.navigation.mute : messages.navigation.unmute,
      action: { type: 'toggleVoice' },
    },
    {
      icon: view.isOverview ? 'follow' : 'overview',
      label: view.isOverview ? messages.car.follow : messages.navigation.overview,
      action: { type: 'toggleOverview' },
    },
  ];
}

/** The highest-priority notice that applies. */
function buildMapNotice({
  location,
  navigation,
  recording,
  settings,
  view,
}: CarSnapshot): CarNotice | null {
  const { trip, resumableRoute } = navigation;
  if (location.blocker !== null) return buildLocationNotice(location.blocker);
  if (trip && view.milestone !== null) {
    const title = messages.navigation.milestoneToast(view.milestone);
    return { icon: 'milestone', tone: 'primary', title, body: trip.route.destLabel };
  }
  const warning = getRecordingWarning(recording, settings.speedUnit);
  if (warning) {
    const { kind, title, body } = warning;
    return kind === 'noSignal'
      ? { icon: 'location', tone: 'warning', title, body }
      : { icon: 'error', tone: 'error', title, body };
  }
  const isNewRecording =
    (recording.liveDrive?.stats.durationS ?? Infinity) < LOCK_WARNING_DURATION_S;
  if (isNewRecording && location.access?.permission === 'whileUsing') {
    return {
      icon: 'location',
      tone: 'warning',
      title: messages.car.recording.whileUsing,
      body: messages.recordingControls.lockWarning,
    };
  }
  return !trip && resumableRoute ? buildResumeNotice(resumableRoute) : null;
}

function buildResumeNotice(route: Route): CarNotice {
  return {
    icon: 'follow',
    tone: 'primary',
    title: messages.navigation.resume.title,
    body: messages.navigation.resume.body(route.destLabel),
    buttons: [
      {
        label: messages.common.dismiss,
        variant: 'tonal',
        action: { type: 'discardResumableRoute' },
      },
      { label: messages.navigation.resume.action, action: { type: 'resumeTrip' } },
    ],
  };
}
