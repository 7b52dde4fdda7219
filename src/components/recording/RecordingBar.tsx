import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecordingStatus } from './RecordingStatus';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useLiveSpeed } from '../../hooks/useLiveSpeed';
import { messages } from '../../i18n';
import { radius, spacing, touchTarget } from '../../theme';
import { Icon, QuantityText, Touchable } from '../ui';

/** Shows the recording status and the live speed on the screens that have no map. */
export function RecordingBar(): ReactElement {
  const palette = usePalette();
  const router = useRouter();
  const speed = useLiveSpeed();

  return (
    <Touchable
      accessibilityHint={messages.recordingControls.openMapHint}
      onPress={() => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'))}
      style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.error }]}
    >
      <RecordingStatus />
      <QuantityText quantity={speed} variant="subtitle" weight="bold" />
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.button,
  },
});
