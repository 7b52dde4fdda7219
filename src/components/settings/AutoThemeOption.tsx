import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { AUTO_THEME_ID, autoMapThemes, fixedColors, radius, spacing } from '../../theme';
import { Card, Icon, Text, Touchable } from '../ui';

interface AutoThemeOptionProps {
  isSelected: boolean;
}

export function AutoThemeOption({ isSelected }: AutoThemeOptionProps): ReactElement {
  const { settingsService } = useApp();
  const { light, dark } = autoMapThemes;
  const { name, description } = messages.settings.autoTheme;
  const descriptionText = description(light.name, dark.name);

  return (
    <Touchable
      role="radio"
      aria-label={`${name}: ${descriptionText}`}
      aria-checked={isSelected}
      onPress={() => void settingsService.updateSetting('themeId', AUTO_THEME_ID)}
    >
      <Card
        variant={isSelected ? 'accent' : 'outlined'}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View style={styles.swatch}>
          <View style={[styles.half, { backgroundColor: light.backgroundColor }]}>
            <Icon name="sunny" size={18} color="primaryFill" />
          </View>
          <View style={[styles.half, { backgroundColor: dark.backgroundColor }]}>
            <Icon name="moon" size={16} color="onFill" />
          </View>
        </View>
        <View style={styles.texts}>
          <Text weight="semibold" color={isSelected ? 'primaryLabel' : 'onSurface'}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {descriptionText}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primaryLabel' : 'outlineStrong'}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  selectedCard: { borderColor: fixedColors.primary },
  swatch: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: fixedColors.primary,
  },
  half: { width: 28, height: 40, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
