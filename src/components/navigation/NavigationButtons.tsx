import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp, useAppStore } from '../../contexts/AppContext';
import type { CameraControls } from '../../hooks/useCameraControls';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { CompassButton } from '../map/CompassButton';
import { FLOATING_BUTTON_SIZE, IconButton } from '../ui';

interface NavigationButtonsProps {
  camera: CameraControls;
}

const BUTTON_PITCH = FLOATING_BUTTON_SIZE + spacing.sm;

/** Mute, overview and compass. On a short screen, only as many as fit above the bottom controls. */
export function NavigationButtons({ camera }: NavigationButtonsProps): ReactElement {
  const { settingsService } = useApp();
  const voiceOn = useAppStore('settings', (settings) => settings.voiceOn);
  const [{ height }, handleLayout] = useLayoutSize({
    width: FLOATING_BUTTON_SIZE,
    height: Infinity,
  });
  const buttonCapacity = Math.floor((height + spacing.sm) / BUTTON_PITCH);
  const isOverview = camera.mode === 'overview';

  return (
    <View style={styles.column} onLayout={handleLayout}>
      {buttonCapacity >= 1 && (
        <IconButton
          isFloating
          icon={voiceOn ? 'volume-high' : 'volume-mute'}
          color={voiceOn ? 'onSurface' : 'error'}
          label={voiceOn ? messages.navigation.mute : messages.navigation.unmute}
          onPress={() => settingsService.updateSetting('voiceOn', !voiceOn)}
        />
      )}
      {buttonCapacity >= 2 && (
        <IconButton
          isFloating
          icon="expand"
          color={isOverview ? 'primaryLabel' : 'onSurface'}
          label={messages.navigation.overview}
          onPress={isOverview ? camera.resumeFollowing : camera.showOverview}
        />
      )}
      {buttonCapacity >= 3 && camera.isFollowing && (
        <CompassButton isNorthUp={camera.mode === 'northUp'} onPress={camera.toggleNorthUp} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FLOATING_BUTTON_SIZE,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
