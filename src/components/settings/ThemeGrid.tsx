import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutoThemeOption } from './AutoThemeOption';
import { ThemePreview } from './ThemePreview';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';
import { AUTO_THEME_ID, fixedColors, type MapTheme, mapThemes, radius, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

export function ThemeGrid(): ReactElement {
  const themeId = useAppStore('settings', (settings) => settings.themeId);

  return (
    <View role="radiogroup" aria-label={messages.settings.sections.mapTheme} style={styles.grid}>
      <View style={styles.autoOption}>
        <AutoThemeOption isSelected={themeId === AUTO_THEME_ID} />
      </View>
      {Object.values(mapThemes).map((theme) => (
        <ThemeOption key={theme.id} theme={theme} isSelected={theme.id === themeId} />
      ))}
    </View>
  );
}

interface ThemeOptionProps {
  theme: MapTheme;
  isSelected: boolean;
}

function ThemeOption({ theme, isSelected }: ThemeOptionProps): ReactElement {
  const { settingsService } = useApp();
  const palette = usePalette();

  return (
    <Touchable
      role="radio"
      aria-label={theme.name}
      aria-checked={isSelected}
      onPress={() => void settingsService.updateSetting('themeId', theme.id)}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.frame, { borderColor: palette.outline }]}>
          <ThemePreview theme={theme} />
          {isSelected && (
            <View style={styles.badge}>
              <Icon name="checkmark" size={15} color="onFill" />
            </View>
          )}
        </View>
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primaryLabel' : 'onSurface'}
        align="center"
      >
        {theme.name}
      </Text>
    </Touchable>
  );
}

const RING_WIDTH = 2;
/** The ring and the gap inside it. The grid extends by this much, to align previews with cards. */
const RING_INSET = 2 * RING_WIDTH;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
    marginHorizontal: -RING_INSET,
  },
  autoOption: { width: '100%', paddingHorizontal: RING_INSET },
  option: { flexGrow: 1, flexBasis: '30%', gap: 2 },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: fixedColors.transparent,
    borderRadius: radius.button + RING_INSET,
  },
  selectedRing: { borderColor: fixedColors.primary },
  frame: { overflow: 'hidden', borderRadius: radius.button, borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: fixedColors.primaryFill,
  },
});
