import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RecordingStatus } from './RecordingStatus';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useLiveSpeed } from '../../hooks/useLiveSpeed';
import { messages } from '../../i18n';
import { spacing, touchTarget } from '../../theme';
import { Icon, QuantityText, Touchable } from '../ui';

interface RecordingBarProps {
  style: StyleProp<ViewStyle>;
}

/** Keeps a recording and its live speed on screen in the tabs that have no map. */
export function RecordingBar({ style }: RecordingBarProps): ReactElement {
  const palette = usePalette();
  const router = useRouter();
  const speed = useLiveSpeed();

  return (
    <Touchable
      accessibilityHint={messages.recordingControls.openMapHint}
      onPress={() => router.navigate('/')}
      style={[
        styles.bar,
        { backgroundColor: palette.surface, borderColor: palette.outline },
        style,
      ]}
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
    borderTopWidth: 1,
  },
});
