import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { type ColorName, fixedColors, radius, spacing } from '../../theme';
import { Card } from '../ui';

interface BannerCardProps {
  fill: ColorName;
  icon: ReactNode;
  children: ReactNode;
  /** Read by screen readers in place of `children`. */
  label?: string;
  /** The content of the darker strip along the bottom. */
  footer?: ReactNode;
}

/** The filled card at the top of the map while navigating. */
export function BannerCard({ fill, icon, children, label, footer }: BannerCardProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();

  return (
    <Card variant="floating" style={[styles.card, { backgroundColor: palette[fill] }]}>
      <View accessible aria-label={label} style={[styles.body, isCompact && styles.compactBody]}>
        {icon}
        <View style={styles.texts}>{children}</View>
      </View>
      {footer && <View style={[styles.footer, isCompact && styles.compactFooter]}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 0 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 88,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactBody: {
    gap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 52,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: fixedColors.primaryDeepFill,
  },
  compactFooter: { gap: spacing.sm, height: 36, paddingHorizontal: spacing.md },
});
