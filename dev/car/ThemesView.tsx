import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useDispatchAction } from './CarControls';
import { SidePanel } from './SidePanel';
import { Icon, Text, Touchable } from '../../src/components/ui';
import { useAppColorScheme, usePalette } from '../../src/contexts/ColorSchemeContext';
import { type MapTheme, radius, resolveMapTheme, spacing } from '../../src/theme';
import type { CarThemesTemplate } from '../../src/types/car';

const SWATCH_ROUTE_PATH = 'M18 42V26H44V-2';

export function ThemesView({ title, rows, selectedIndex }: CarThemesTemplate): ReactElement {
  const dispatchAction = useDispatchAction();
  const palette = usePalette();
  const colorScheme = useAppColorScheme();

  return (
    <SidePanel title={title}>
      <View role="radiogroup" aria-label={title}>
        {rows.map((row, index) => (
          <Touchable
            key={row.themeId}
            role="radio"
            aria-label={row.title}
            aria-checked={index === selectedIndex}
            onPress={() => dispatchAction(row.action)}
            style={[
              styles.row,
              index === selectedIndex && { backgroundColor: palette.primaryContainer },
            ]}
          >
            <View style={[styles.swatch, { borderColor: palette.outline }]}>
              <ThemeSwatch {...resolveMapTheme(row.themeId, colorScheme)} />
            </View>
            <Text variant="title" weight="semibold" style={styles.fill}>
              {row.title}
            </Text>
            {index === selectedIndex && (
              <Icon name="checkmark-circle" size={26} color="primaryLabel" />
            )}
          </Touchable>
        ))}
      </View>
    </SidePanel>
  );
}

function ThemeSwatch(theme: MapTheme): ReactElement {
  return (
    <Svg width={64} height={40} fill="none" strokeLinejoin="round">
      <Rect width={64} height={40} fill={theme.backgroundColor} />
      <Path d="M64 22C54 26 54 36 46 40H64Z" fill={theme.waterColor} />
      <Path d="M0 11H64M0 26H44M18 0V40M31 0V40" stroke={theme.streetColor} strokeWidth={2.5} />
      <Path d={SWATCH_ROUTE_PATH} stroke={theme.casingColor} strokeWidth={7} />
      <Path d={SWATCH_ROUTE_PATH} stroke={theme.routeColor} strokeWidth={4} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
  },
  swatch: { borderRadius: radius.small, borderWidth: 1, overflow: 'hidden' },
});
