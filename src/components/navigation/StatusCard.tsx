import type { ReactElement } from 'react';

import { BannerCard } from './BannerCard';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import type { TripStatus } from '../../services/navigation/tripStatus';
import type { ColorName } from '../../theme';
import { Icon, type IconName, Spinner, Text } from '../ui';

interface StatusCardProps {
  status: TripStatus;
}

interface StatusAppearance {
  fill: ColorName;
  content: ColorName;
  /** Null shows a spinner. */
  icon: IconName | null;
}

const WARNING_COLORS = { fill: 'warningFill', content: 'onWarningFill' } as const;

const APPEARANCES: Record<TripStatus['kind'], StatusAppearance> = {
  recalculating: { fill: 'primaryFill', content: 'onFill', icon: null },
  noSignal: { ...WARNING_COLORS, icon: 'cloud-offline-outline' },
  offRoute: { ...WARNING_COLORS, icon: 'trail-sign-outline' },
  gpsLost: { ...WARNING_COLORS, icon: 'locate-outline' },
  rerouteRefused: { fill: 'errorFill', content: 'onFill', icon: 'alert-circle-outline' },
  arrived: { fill: 'successFill', content: 'onFill', icon: 'checkmark-circle' },
};

export function StatusCard({ status }: StatusCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const { fill, content, icon } = APPEARANCES[status.kind];

  return (
    <BannerCard
      fill={fill}
      icon={
        icon ? (
          <Icon name={icon} size={40} color={content} />
        ) : (
          <Spinner size="large" color={content} />
        )
      }
    >
      <Text variant={isCompact ? 'subtitle' : 'title'} weight="bold" color={content}>
        {status.title}
      </Text>
      <Text
        variant={isCompact ? 'caption' : 'body'}
        weight="semibold"
        color={content}
        numberOfLines={3}
      >
        {status.body}
      </Text>
    </BannerCard>
  );
}
