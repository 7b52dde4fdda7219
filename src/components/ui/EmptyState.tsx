import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsLandscape } from '../../contexts/CompactLayoutContext';
import { radius, spacing, toneColors } from '../../theme';
import type { Tone } from '../../types/tone';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  /** The next action, usually one `Button`. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  const { container, content } = toneColors[tone];
  const circleColor = { backgroundColor: palette[container] };

  return (
    <ScrollView
      contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.outerCircle, circleColor]}>
        <View style={[styles.innerCircle, circleColor]}>
          <Icon name={icon} size={48} color={content} />
        </View>
      </View>
      <View style={styles.message}>
        <View style={styles.texts}>
          <Text variant="title" weight="semibold" align="center" role="heading">
            {title}
          </Text>
          {body !== undefined && (
            <Text color="onSurfaceVariant" align="center">
              {body}
            </Text>
          )}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  landscapeContent: { flexDirection: 'row', gap: spacing.xxl, paddingVertical: spacing.sm },
  message: { alignItems: 'center', gap: spacing.xl },
  outerCircle: { padding: spacing.lg, borderRadius: radius.pill },
  innerCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { maxWidth: 280, gap: spacing.sm },
});
