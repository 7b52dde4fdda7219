import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FadeInView } from './FadeInView';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsShortLayout } from '../../contexts/CompactLayoutContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Toast } from '../../stores/toastState';
import { getFloatingShadow, radius, spacing, touchTarget } from '../../theme';

const TONE_ICONS: Record<NonNullable<Toast['tone']>, IconName> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  milestone: 'flag',
};

/**
 * Shows the current toast while its screen has focus. Each screen has its own host, so a toast does
 * not overlap that screen's controls and is never hidden under a native modal.
 */
export function ToastHost(): ReactElement | null {
  const isFocused = useIsFocused();
  const toast = useAppStore('toast', (state) => (isFocused ? state.toast : null));
  return toast && <ToastBar key={toast.id} {...toast} />;
}

function ToastBar({ message, tone, action }: Toast): ReactElement {
  const palette = usePalette();
  const isShort = useIsShortLayout();
  const { toastService } = useApp();
  useAnnouncement(message);

  function handleActionPress(): void {
    toastService.dismissToast();
    action?.onPress();
  }

  return (
    <FadeInView
      role="alert"
      style={[
        styles.toast,
        isShort && styles.shortToast,
        { backgroundColor: palette.inverseSurface, boxShadow: getFloatingShadow(palette.shadow) },
      ]}
    >
      {tone && !isShort && <Icon name={TONE_ICONS[tone]} size={20} color="inversePrimary" />}
      <Text variant={isShort ? 'overlay' : 'body'} color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={handleActionPress} hitSlop={spacing.sm} style={styles.action}>
          <Text weight="bold" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  shortToast: { minHeight: 0, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
