import type { ReactElement, ReactNode } from 'react';

import { BackHeader } from './BackHeader';
import { Screen } from '../app/Screen';
import { SectionScrollView } from '../settings/SectionScrollView';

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
