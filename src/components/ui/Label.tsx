import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';

/** The muted uppercase label above a value or a section. */
export function Label({ style, ...textProps }: TextProps): ReactElement {
  return (
    <Text variant="small" color="onSurfaceVariant" style={[styles.label, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
