import type { ReactElement } from 'react';

import { Icon } from '../ui';

interface RecordingDotProps {
  hasGpsSignal: boolean;
}

export function RecordingDot({ hasGpsSignal }: RecordingDotProps): ReactElement {
  return <Icon name="ellipse" size={10} color={hasGpsSignal ? 'error' : 'warning'} />;
}
