import type { ReactElement } from 'react';

import { LocationNotice } from './LocationNotice';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { CarUpgradePrompt } from '../app/CarUpgradePrompt';
import { Notice } from '../ui';

/** The highest-priority notice on Map. */
export function MapNotice(): ReactElement {
  const { navigationService } = useApp();
  const blocker = useAppStore('location', (state) => state.blocker);
  const resumableRoute = useAppStore('navigation', (state) => state.resumableRoute);

  if (blocker !== null) return <LocationNotice blocker={blocker} />;
  if (resumableRoute === null) return <CarUpgradePrompt />;

  const { resume } = messages.navigation;
  return (
    <Notice
      icon="navigate-outline"
      title={resume.title}
      body={resume.body(resumableRoute.destLabel)}
      action={{ label: resume.action, onPress: () => navigationService.resumeTrip() }}
      dismissAction={{
        label: messages.common.dismiss,
        onPress: () => navigationService.discardResumableRoute(),
      }}
    />
  );
}
