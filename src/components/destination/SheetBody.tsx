import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN, spacing } from '../../theme';

interface SheetBodyProps {
  /** Scrolls when the sheet has reached its maximum height. */
  children: ReactNode;
  /** The main button, outside the scroll view. */
  action: ReactNode;
}

export function SheetBody({ children, action }: SheetBodyProps): ReactElement {
  return (
    <>
      <ScrollView bounces={false} style={styles.scroll} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {action ? <View style={styles.action}>{action}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  action: { paddingTop: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
