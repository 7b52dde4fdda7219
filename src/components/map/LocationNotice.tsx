import type { ReactElement } from 'react';

import { useLocationBlockerAction } from '../../hooks/useLocationBlockerAction';
import { messages } from '../../i18n';
import type { LocationBlocker } from '../../types/location';
import { Notice } from '../ui';

interface LocationNoticeProps {
  blocker: LocationBlocker;
}

export function LocationNotice({ blocker }: LocationNoticeProps): ReactElement {
  const getBlockerAction = useLocationBlockerAction();
  const { title, body } = messages.map.locationBlockers[blocker];

  return (
    <Notice
      icon="location-outline"
      tone={blocker === 'undetermined' ? 'primary' : 'warning'}
      title={title}
      body={body}
      action={getBlockerAction(blocker)}
    />
  );
}
