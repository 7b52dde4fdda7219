import type { ReactElement, ReactNode } from 'react';

import { BackHeader } from './BackHeader';
import { SectionScrollView } from '../settings/SectionScrollView';
import { Screen } from '../ui';

interface DocumentPageProps {
  title: string;
  children: ReactNode;
}

export function DocumentPage({ title, children }: DocumentPageProps): ReactElement {
  return (
    <Screen>
      <BackHeader title={title} />
      <SectionScrollView>{children}</SectionScrollView>
    </Screen>
  );
}
