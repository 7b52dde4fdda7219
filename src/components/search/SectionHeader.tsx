import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTarget } from '../../theme';
import { Button, Label } from '../ui';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Label role="heading">{title}</Label>
      {action && <Button {...action} variant="plain" style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: touchTarget.minimum,
    marginTop: spacing.xs,
  },
  button: { justifyContent: 'flex-end' },
});
