import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Card, FadeInView, IconMessage, type IconMessageProps } from '../ui';

/** The result of a request to the store. Screen readers announce it when it appears. */
export function PaywallMessage(messageProps: IconMessageProps): ReactElement {
  const { title } = messageProps;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <FadeInView>
      <Card>
        <IconMessage {...messageProps} />
      </Card>
    </FadeInView>
  );
}
