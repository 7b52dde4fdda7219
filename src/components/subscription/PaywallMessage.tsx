import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../types/tone';
import { Card, FadeInView, IconMessage, type IconName } from '../ui';

const ICONS = {
  subscribed: { icon: 'checkmark-circle', tone: 'success' },
  checking: { icon: 'sync-outline', tone: 'primary' },
  pending: { icon: 'hourglass-outline', tone: 'primary' },
  cancelled: { icon: 'information-circle-outline', tone: 'primary' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  unavailable: { icon: 'storefront-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface PaywallMessageProps {
  kind: keyof typeof ICONS;
  title: string;
  body: string;
}

/** The result of a request to the store. Screen readers announce it when it appears. */
export function PaywallMessage({ kind, title, body }: PaywallMessageProps): ReactElement {
  useAnnouncement(title);

  return (
    <FadeInView>
      <Card>
        <IconMessage {...ICONS[kind]} title={title} body={body} />
      </Card>
    </FadeInView>
  );
}
