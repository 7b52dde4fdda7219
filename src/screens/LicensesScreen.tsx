import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../components/about/BackHeader';
import { LicenseRow } from '../components/about/LicenseRow';
import licenses from '../components/about/licenses.json';
import { TextSection } from '../components/about/TextSection';
import { Screen } from '../components/app/Screen';
import { Label } from '../components/ui';
import { messages } from '../i18n';
import { SCREEN_MARGIN, spacing } from '../theme';

export function LicensesScreen(): ReactElement {
  const [expandedName, setExpandedName] = useState<string | null>(null);
  const { title, credits, software } = messages.about.licenses;

  return (
    <Screen>
      <BackHeader title={title} />
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <TextSection {...credits} />
            <Label role="heading">{software}</Label>
          </View>
        }
        renderItem={({ item }) => (
          <LicenseRow
            packageLicense={item}
            isExpanded={item.name === expandedName}
            onPress={() => setExpandedName(item.name === expandedName ? null : item.name)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  header: { gap: spacing.xl },
});
