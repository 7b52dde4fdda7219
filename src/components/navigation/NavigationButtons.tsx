import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApp, useAppStore } from '../../contexts/AppContext';
import type { CameraControls } from '../../hooks/useCameraControls';
import { messages } from '../../i18n';
import { fixedColors } from '../../theme';
import { CompassButton } from '../map/CompassButton';
import { IconButton } from '../ui';

interface NavigationButtonsProps {
  camera: CameraControls;
}

/** Mute, overview and compass. In the overview, its button becomes Re-centre. */
export function NavigationButtons({ camera }: NavigationButtonsProps): ReactElement {
  const { settingsService } = useApp();
  const voiceOn = useAppStore('settings', (settings) => settings.voiceOn);
  const isOverview = camera.mode === 'overview';

  return (
    <>
      <IconButton
        isFloating
        icon={voiceOn ? 'volume-high' : 'volume-mute'}
        color={voiceOn ? 'onSurface' : 'error'}
        label={voiceOn ? messages.navigation.mute : messages.navigation.unmute}
        onPress={() => settingsService.updateSetting('voiceOn', !voiceOn)}
      />
      <IconButton
        isFloating
        icon={isOverview ? 'navigate' : 'expand'}
        color={isOverview ? 'onFill' : 'onSurface'}
        label={isOverview ? messages.map.recenter : messages.navigation.overview}
        style={isOverview && styles.recenterButton}
        onPress={isOverview ? camera.resumeFollowing : camera.showOverview}
      />
      {camera.isFollowing && (
        <CompassButton isNorthUp={camera.mode === 'northUp'} onPress={camera.toggleNorthUp} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenterButton: { borderWidth: 0, backgroundColor: fixedColors.primaryFill },
});
