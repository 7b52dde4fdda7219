import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp, useAppStore } from '../../contexts/AppContext';
import type { CameraControls } from '../../hooks/useCameraControls';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { CompassButton } from '../map/CompassButton';
import { IconButton } from '../ui';

interface NavigationButtonsProps {
  camera: CameraControls;
}

/** Mute, overview and compass. On a short screen they wrap leftwards into further columns. */
export function NavigationButtons({ camera }: NavigationButtonsProps): ReactElement {
  const { settingsService } = useApp();
  const voiceOn = useAppStore('settings', (settings) => settings.voiceOn);
  const isOverview = camera.mode === 'overview';

  return (
    <View style={[StyleSheet.absoluteFill, styles.buttons]}>
      <IconButton
        isFloating
        icon={voiceOn ? 'volume-high' : 'volume-mute'}
        color={voiceOn ? 'onSurface' : 'error'}
        label={voiceOn ? messages.navigation.mute : messages.navigation.unmute}
        onPress={() => settingsService.updateSetting('voiceOn', !voiceOn)}
      />
      <IconButton
        isFloating
        icon="expand"
        color={isOverview ? 'primaryLabel' : 'onSurface'}
        label={messages.navigation.overview}
        onPress={isOverview ? camera.resumeFollowing : camera.showOverview}
      />
      {camera.isFollowing && (
        <CompassButton isNorthUp={camera.mode === 'northUp'} onPress={camera.toggleNorthUp} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
