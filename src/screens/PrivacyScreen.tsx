import type { ReactElement } from 'react';

import { PolicyPage } from '../components/about/PolicyPage';
import { messages } from '../i18n';

export function PrivacyScreen(): ReactElement {
  return <PolicyPage icon="shield-checkmark-outline" {...messages.about.privacy} />;
}
