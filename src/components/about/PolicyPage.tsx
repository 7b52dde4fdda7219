import type { ReactElement } from 'react';

import { DocumentPage } from './DocumentPage';
import { TextSection, type TextSectionProps } from './TextSection';
import { Card, IconMessage, type IconName } from '../ui';

interface PolicyPageProps {
  icon: IconName;
  title: string;
  summary: { title: string; body: string };
  sections: TextSectionProps[];
}

export function PolicyPage({ icon, title, summary, sections }: PolicyPageProps): ReactElement {
  return (
    <DocumentPage title={title}>
      <Card variant="accent">
        <IconMessage icon={icon} {...summary} />
      </Card>
      {sections.map((section) => (
        <TextSection key={section.title} {...section} />
      ))}
    </DocumentPage>
  );
}
