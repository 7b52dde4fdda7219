import type { ReactElement } from 'react';

import { PolicyPage } from '../components/about/PolicyPage';
import { messages } from '../i18n';

export function TermsScreen(): ReactElement {
  return <PolicyPage icon="car-sport-outline" {...messages.about.terms} />;
}
