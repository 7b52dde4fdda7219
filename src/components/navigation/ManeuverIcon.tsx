import type { DrivingSide, ManeuverType } from '@pacenote/contract';
import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons';
import type { ReactElement } from 'react';

import { RoundaboutIcon } from './RoundaboutIcon';
import { usePalette } from '../../contexts/ColorSchemeContext';
import type { ColorName } from '../../theme';

export interface Maneuver {
  maneuverType: string;
  /** Only a roundabout's icon depends on it. */
  drivingSide?: DrivingSide;
  roundaboutExit?: number;
}

interface ManeuverIconProps extends Maneuver {
  size: number;
  color: ColorName;
}

const ICON_NAMES = new Map(
  Object.entries({
    depart: 'navigation',
    arrive: 'sports-score',
    straight: 'straight',
    'turn-left': 'turn-left',
    'turn-right': 'turn-right',
    'slight-left': 'turn-slight-left',
    'slight-right': 'turn-slight-right',
    'sharp-left': 'turn-sharp-left',
    'sharp-right': 'turn-sharp-right',
    'uturn-left': 'u-turn-left',
    'uturn-right': 'u-turn-right',
    'keep-left': 'fork-left',
    'keep-right': 'fork-right',
    'ramp-left': 'turn-slight-left',
    'ramp-right': 'turn-slight-right',
    'exit-left': 'fork-left',
    'exit-right': 'fork-right',
    merge: 'merge',
    ferry: 'directions-boat',
  } satisfies Record<Exclude<ManeuverType, 'roundabout'>, MaterialIconsIconName>),
);

/** An unknown `maneuverType` gets the straight arrow. */
export function ManeuverIcon({
  maneuverType,
  drivingSide = 'right',
  roundaboutExit,
  size,
  color,
}: ManeuverIconProps): ReactElement {
  const palette = usePalette();

  if (maneuverType === 'roundabout') {
    return (
      <RoundaboutIcon
        drivingSide={drivingSide}
        exitNumber={roundaboutExit}
        size={size}
        color={palette[color]}
      />
    );
  }
  return (
    <MaterialIcons
      name={ICON_NAMES.get(maneuverType) ?? 'straight'}
      size={size}
      color={palette[color]}
      style={{ minWidth: size }}
      aria-hidden
    />
  );
}
