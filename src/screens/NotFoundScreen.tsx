import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '../components/app/Screen';
import { Button, EmptyState } from '../components/ui';
import { messages } from '../i18n';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  const { title, body, action } = messages.app.notFound;

  return (
    <Screen>
      <EmptyState icon="trail-sign-outline" title={title} body={body}>
        <Button
          label={action}
          icon="map-outline"
          size="large"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
