import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from '../../theme';

export function SectionScrollView({ children }: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: SCREEN_MARGIN, paddingTop: spacing.sm },
});
