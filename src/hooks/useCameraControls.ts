import type { Place } from '@pacenote/contract';
import { useState } from 'react';

/** `overview` fits the route; `free` leaves the camera where the user moved it. */
export type CameraMode = 'headingUp' | 'northUp' | 'overview' | 'free';

export interface CameraControls {
  mode: CameraMode;
  isFollowing: boolean;
  toggleNorthUp: () => void;
  showOverview: () => void;
  suspendFollowing: () => void;
  resumeFollowing: () => void;
}

interface CameraSubject {
  /** The camera follows the heading only while recording or navigating. */
  isDriving: boolean;
  previewedPlace?: Place;
}

/** The camera's mode. A change of `subject` resets `userMode`. */
export function useCameraControls(subject: CameraSubject): CameraControls {
  const [isNorthUp, setIsNorthUp] = useState(false);
  const [userMode, setUserMode] = useState<'overview' | 'free' | null>(null);
  const [previousSubject, setPreviousSubject] = useState(subject);

  if (
    subject.isDriving !== previousSubject.isDriving ||
    subject.previewedPlace !== previousSubject.previewedPlace
  ) {
    setPreviousSubject(subject);
    setUserMode(null);
  }

  const followMode = subject.isDriving && !isNorthUp ? 'headingUp' : 'northUp';
  const mode = userMode ?? (subject.previewedPlace ? 'overview' : followMode);

  return {
    mode,
    isFollowing: mode === followMode,
    toggleNorthUp: () => setIsNorthUp(!isNorthUp),
    showOverview: () => setUserMode('overview'),
    suspendFollowing: () => setUserMode('free'),
    resumeFollowing: () => setUserMode(null),
  };
}
