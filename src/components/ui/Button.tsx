import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { type ColorName, radius, spacing, touchTarget } from '../../theme';

type ButtonVariant = 'filled' | 'destructive' | 'tonal' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is for a screen's main action and for controls used while driving. */
  size?: 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName; content: ColorName }> = {
  filled: { fill: 'primaryFill', content: 'onFill' },
  destructive: { fill: 'errorFill', content: 'onFill' },
  tonal: { fill: 'surfaceVariant', content: 'onSurface' },
  plain: { fill: 'transparent', content: 'primaryLabel' },
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        variant === 'plain' && styles.plain,
        isDisabled && styles.disabled,
        { backgroundColor: palette[fill] },
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant={size === 'large' ? 'subtitle' : 'body'}
        weight="semibold"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: touchTarget.minimum,
    borderRadius: radius.button,
  },
  regular: { minHeight: touchTarget.minimum, paddingHorizontal: spacing.lg },
  large: { minHeight: touchTarget.driving, paddingHorizontal: spacing.xl },
  plain: { paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
