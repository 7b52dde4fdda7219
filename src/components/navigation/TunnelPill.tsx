import type { ReactElement } from 'react';

import { messages } from '../../i18n';
import { MapPill } from '../map/MapPill';
import { Icon } from '../ui';

export function TunnelPill(): ReactElement {
  return (
    <MapPill
      icon={<Icon name="cellular-outline" size={16} color="warning" />}
      text={messages.navigation.positionEstimated}
      color="warning"
    />
  );
}
