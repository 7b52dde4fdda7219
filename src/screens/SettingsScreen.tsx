import type { ReactElement } from 'react';

import { Screen } from '../components/app/Screen';
import { BackupRows } from '../components/settings/BackupRows';
import { LinkRow } from '../components/settings/LinkRow';
import { PreferenceRows } from '../components/settings/PreferenceRows';
import { PreviewCredit } from '../components/settings/PreviewCredit';
import { RowGroup } from '../components/settings/RowGroup';
import { Section } from '../components/settings/Section';
import { SectionScrollView } from '../components/settings/SectionScrollView';
import { ThemeGrid } from '../components/settings/ThemeGrid';
import { SubscriptionRow } from '../components/subscription/SubscriptionRow';
import { ScreenTitle } from '../components/ui';
import { messages } from '../i18n';

export function SettingsScreen(): ReactElement {
  const { about, settings } = messages;

  return (
    <Screen isTab>
      <ScreenTitle title={settings.title} />
      <SectionScrollView>
        <Section title={settings.sections.mapTheme}>
          <ThemeGrid />
          <PreviewCredit />
        </Section>
        <Section title={settings.sections.preferences}>
          <PreferenceRows />
        </Section>
        <Section title={settings.sections.subscription}>
          <SubscriptionRow />
        </Section>
        <Section title={messages.backup.section}>
          <BackupRows />
        </Section>
        <Section title={settings.sections.information}>
          <RowGroup>
            <LinkRow icon="information-circle-outline" title={about.title} href="/about" />
            <LinkRow icon="shield-checkmark-outline" title={about.privacy.title} href="/privacy" />
            <LinkRow icon="document-text-outline" title={about.terms.title} href="/terms" />
            <LinkRow icon="code-slash-outline" title={about.licenses.title} href="/licenses" />
          </RowGroup>
        </Section>
      </SectionScrollView>
    </Screen>
  );
}
