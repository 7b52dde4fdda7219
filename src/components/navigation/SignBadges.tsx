import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';
import { type ColorName, radius, type TextVariant } from '../../theme';
import { Text } from '../ui';

const MAX_ROAD_REF_COUNT = 2;

interface RoadRefBadgesProps {
  roadRefs: string[];
  variant: TextVariant;
  color: ColorName;
}

/** Outlined road numbers, as children of a row. */
export function RoadRefBadges({ roadRefs, variant, color }: RoadRefBadgesProps): ReactElement {
  const palette = usePalette();

  return (
    <>
      {roadRefs.slice(0, MAX_ROAD_REF_COUNT).map((roadRef, index) => (
        <View key={index} style={[styles.roadRef, { borderColor: palette[color] }]}>
          <Text
            variant={variant}
            weight="bold"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {roadRef}
          </Text>
        </View>
      ))}
    </>
  );
}

interface ExitBadgeProps {
  exitNumber: string;
  variant: TextVariant;
  fill: ColorName;
  color: ColorName;
}

export function ExitBadge({ exitNumber, variant, fill, color }: ExitBadgeProps): ReactElement {
  const palette = usePalette();

  return (
    <View style={[styles.exit, { backgroundColor: palette[fill] }]}>
      <Text
        variant={variant}
        weight="bold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {messages.navigation.exit(exitNumber)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  roadRef: { maxWidth: '45%', paddingHorizontal: 5, borderRadius: 6, borderWidth: 1.5 },
  exit: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 1.5, borderRadius: radius.small },
});
