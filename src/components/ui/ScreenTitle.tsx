import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SCREEN_MARGIN, spacing } from '../../theme';

interface ScreenTitleProps {
  title: string;
  /** A trailing action. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function ScreenTitle({ title, children }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});
