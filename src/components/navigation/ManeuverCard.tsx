import type { ReactElement } from 'react';

import { BannerCard } from './BannerCard';
import { type Maneuver, ManeuverIcon } from './ManeuverIcon';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import type { Quantity } from '../../utils/format';
import { QuantityText, Text } from '../ui';

interface ManeuverCardProps extends Maneuver {
  instruction: string;
  distance: Quantity;
}

/** An instruction longer than this takes a smaller size, so the street name is not cut off. */
const MAX_SHORT_LENGTH = 44;
const REGULAR_SIZES = { icon: 56, distance: 'display', short: 'title', long: 'subtitle' } as const;
const COMPACT_SIZES = { icon: 40, distance: 'headline', short: 'subtitle', long: 'body' } as const;

export function ManeuverCard({
  instruction,
  distance,
  ...maneuver
}: ManeuverCardProps): ReactElement {
  const sizes = useIsCompactLayout() ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <BannerCard
      fill="primaryFill"
      icon={<ManeuverIcon {...maneuver} size={sizes.icon} color="onFill" />}
    >
      <QuantityText
        quantity={distance}
        variant={sizes.distance}
        color="onFill"
        unitColor="onFill"
      />
      <Text
        variant={instruction.length > MAX_SHORT_LENGTH ? sizes.long : sizes.short}
        weight="semibold"
        color="onFill"
        numberOfLines={3}
      >
        {instruction}
      </Text>
    </BannerCard>
  );
}
