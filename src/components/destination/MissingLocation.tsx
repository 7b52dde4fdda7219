import type { ReactElement } from 'react';

import { SheetBody } from './SheetBody';
import { useAppStore } from '../../contexts/AppContext';
import { useLocationBlockerAction } from '../../hooks/useLocationBlockerAction';
import { messages } from '../../i18n';
import { Button, Card, IconMessage } from '../ui';

/** Explains why the route has no origin yet. */
export function MissingLocation(): ReactElement {
  const blocker = useAppStore('location', (state) => state.blocker);
  const getBlockerAction = useLocationBlockerAction();
  const { title, body } =
    blocker === null ? messages.navigation.noLocation : messages.map.locationBlockers[blocker];

  return (
    <SheetBody action={blocker !== null && <Button size="large" {...getBlockerAction(blocker)} />}>
      <Card variant="inset">
        <IconMessage icon="location-outline" tone="warning" title={title} body={body} />
      </Card>
    </SheetBody>
  );
}
