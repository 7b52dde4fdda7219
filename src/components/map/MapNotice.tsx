import type { ReactElement } from 'react';

import { NoticeBar } from './NoticeBar';
import {
  useCarUpgradeNotice,
  useLocationNotice,
  useLockNotice,
  useRecordingNotice,
  useResumeNotice,
} from './notices';
import { useAppStore } from '../../contexts/AppContext';
import { useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useAreControlsCondensed } from '../../contexts/CondensedControlsContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../ui';

interface MapNoticeProps {
  /** True beside the turn banner or the Destination sheet, which report a location blocker. */
  hasRouteControls: boolean;
}

/** The one notice with the highest priority, as a bar wherever a card would cover the car. */
export function MapNotice({ hasRouteControls }: MapNoticeProps): ReactElement | null {
  const hasTrip = useAppStore('navigation', (state) => state.trip !== null);
  const isCollapsed = useAreControlsCondensed() || hasRouteControls || hasTrip;
  const isLandscape = useIsLandscape();
  const recordingNotice = useRecordingNotice();
  const locationNotice = useLocationNotice();
  const resumeNotice = useResumeNotice();
  const lockNotice = useLockNotice();
  const carUpgradeNotice = useCarUpgradeNotice();
  const notice = hasRouteControls
    ? (recordingNotice ?? lockNotice ?? carUpgradeNotice)
    : (recordingNotice ?? locationNotice ?? lockNotice ?? resumeNotice ?? carUpgradeNotice);
  useAnnouncement(recordingNotice?.action ? recordingNotice.title : null);

  if (notice === null) return null;
  if (isCollapsed || isLandscape || notice.body === undefined) {
    return <NoticeBar key={notice.title} {...notice} isCollapsed={isCollapsed} />;
  }
  return <Notice {...notice} />;
}
