import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { RowGroup } from '../settings/RowGroup';
import { Section } from '../settings/Section';
import { Text } from '../ui';

export interface TextSectionProps {
  title: string;
  items: { title: string; body: string }[];
}

export function TextSection({ title, items }: TextSectionProps): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {items.map((item) => (
          <View key={item.title} style={styles.item}>
            <Text variant="subtitle" role="heading">
              {item.title}
            </Text>
            <Text color="onSurfaceVariant">{item.body}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingVertical: spacing.md },
});
