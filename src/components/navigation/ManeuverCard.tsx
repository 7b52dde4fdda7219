import type { ReactElement } from 'react';

import { BannerCard } from './BannerCard';
import { type Maneuver, ManeuverIcon } from './ManeuverIcon';
import type { Quantity } from '../../utils/format';
import { QuantityText, Text } from '../ui';

interface ManeuverCardProps extends Maneuver {
  instruction: string;
  distance: Quantity;
}

export function ManeuverCard({
  instruction,
  distance,
  ...maneuver
}: ManeuverCardProps): ReactElement {
  return (
    <BannerCard fill="primaryFill" icon={<ManeuverIcon {...maneuver} size={56} color="onFill" />}>
      <QuantityText quantity={distance} variant="display" color="onFill" unitColor="onFill" />
      <Text variant="title" weight="semibold" color="onFill" numberOfLines={3}>
        {instruction}
      </Text>
    </BannerCard>
  );
}
