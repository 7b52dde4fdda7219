import { expect, it } from '@jest/globals';
import { MANEUVER_TYPES } from '@pacenote/contract';
import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import { renderAsync, screen } from '@testing-library/react-native';

import { ManeuverIcon } from './ManeuverIcon';

async function getIconName(maneuverType: string) {
  await renderAsync(
    <ManeuverIcon maneuverType={maneuverType} drivingSide="right" size={24} color="onFill" />,
  );
  return screen.UNSAFE_getByType(MaterialIcons).props.name;
}

it.each(MANEUVER_TYPES.filter((type) => /left|right/.test(type)))(
  'points the icon of %s to the same side',
  async (maneuverType) => {
    expect(await getIconName(maneuverType)).toContain(maneuverType.split('-')[1]);
  },
);

it.each(['teleport', 'constructor'])(
  'draws the unknown type "%s" as straight on',
  async (maneuverType) => {
    expect(await getIconName(maneuverType)).toBe('straight');
  },
);
