import type { ReactElement } from 'react';

import { CompassButton } from './CompassButton';
import type { CameraControls } from '../../hooks/useCameraControls';
import { messages } from '../../i18n';
import { IconButton } from '../ui';

interface CameraButtonProps {
  camera: CameraControls;
  isDriving: boolean;
}

/** The compass while the map follows a drive, and Re-centre otherwise. */
export function CameraButton({ camera, isDriving }: CameraButtonProps): ReactElement {
  if (isDriving && camera.isFollowing) {
    return <CompassButton isNorthUp={camera.mode === 'northUp'} onPress={camera.toggleNorthUp} />;
  }
  return (
    <IconButton
      isFloating
      icon="locate"
      color={camera.isFollowing ? 'primaryLabel' : 'onSurface'}
      label={messages.map.recenter}
      onPress={camera.resumeFollowing}
    />
  );
}
