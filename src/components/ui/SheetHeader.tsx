import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { messages } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../theme';

interface SheetHeaderProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  /** Shown before the close button. */
  children?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
  children,
}: SheetHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'subtitle' : 'headline'}
          weight="bold"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant={isCompact ? 'caption' : 'body'} color="onSurfaceVariant" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
      <IconButton icon="close" label={messages.common.close} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
});
