import type { ReactElement } from 'react';

import { BannerCard } from './BannerCard';
import { ManeuverIcon } from './ManeuverIcon';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useAreControlsCondensed } from '../../contexts/CondensedControlsContext';
import type { ColorName } from '../../theme';
import type { TripStatus } from '../../types/tripStatus';
import { Icon, type IconName, Spinner, Text } from '../ui';

interface StatusCardProps {
  status: TripStatus;
}

interface StatusAppearance {
  fill: ColorName;
  content: ColorName;
  /** Without one, the card shows the status's maneuver or a spinner. */
  icon?: IconName;
}

const WARNING_COLORS = { fill: 'warningFill', content: 'onWarningFill' } as const;

const APPEARANCES: Record<TripStatus['kind'], StatusAppearance> = {
  recalculating: { fill: 'primaryFill', content: 'onFill' },
  uTurn: { fill: 'primaryFill', content: 'onFill' },
  noSignal: { ...WARNING_COLORS, icon: 'cloud-offline-outline' },
  offRoute: { ...WARNING_COLORS, icon: 'trail-sign-outline' },
  gpsLost: { ...WARNING_COLORS, icon: 'locate-outline' },
  rerouteRejected: { fill: 'errorFill', content: 'onFill', icon: 'alert-circle-outline' },
  arrived: { fill: 'successFill', content: 'onFill', icon: 'checkmark-circle' },
  roadEnds: { fill: 'successFill', content: 'onFill', icon: 'walk' },
};

export function StatusCard({ status }: StatusCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isCondensed = useAreControlsCondensed();
  const { fill, content } = APPEARANCES[status.kind];

  return (
    <BannerCard fill={fill} icon={<StatusIcon status={status} />}>
      <Text variant={isCompact ? 'subtitle' : 'title'} weight="bold" color={content}>
        {status.title}
      </Text>
      {!isCondensed && (
        <Text
          variant={isCompact ? 'caption' : 'body'}
          weight="semibold"
          color={content}
          numberOfLines={3}
        >
          {status.body}
        </Text>
      )}
    </BannerCard>
  );
}

function StatusIcon({ status: { kind, maneuverType } }: StatusCardProps): ReactElement {
  const maneuverSize = useIsCompactLayout() ? 40 : 56;
  const { content, icon } = APPEARANCES[kind];

  if (icon) return <Icon name={icon} size={40} color={content} />;
  if (maneuverType) {
    return <ManeuverIcon maneuverType={maneuverType} size={maneuverSize} color={content} />;
  }
  return <Spinner size="large" color={content} />;
}
