import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { radius, toneColors } from '../../theme';
import type { Tone } from '../../types/tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export const ICON_TILE_SIZE = 40;

/** The tinted square at the start of a row or a notice. */
export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const palette = usePalette();
  const { container, content } = toneColors[tone];

  return (
    <View style={[styles.tile, { backgroundColor: palette[container] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
