import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, Card, Label, SegmentedControl, Switch, Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  style?: ViewStyle;
}

export function Section({ title, style, children }: SectionProps): ReactElement {
  return (
    <Card style={[styles.section, style]}>
      <Label>{title}</Label>
      {children}
    </Card>
  );
}

export function ControlRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** Shares a `ControlRow` equally with its siblings. */
export function RowButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="tonal" style={styles.button} {...props} />;
}

export function SwitchRow(props: ComponentProps<typeof Switch>): ReactElement {
  return (
    <ControlRow>
      <Text>{props.label}</Text>
      <Switch {...props} />
    </ControlRow>
  );
}

interface OptionRowProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value extends string>({
  optionLabels,
  ...props
}: OptionRowProps<Value>): ReactElement {
  const values = Object.keys(optionLabels) as Value[];
  const options = values.map((value) => ({ value, label: optionLabels[value] }));
  return (
    <ControlRow>
      <Text>{props.label}</Text>
      <SegmentedControl options={options} {...props} />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  button: { flexGrow: 1, flexBasis: 150, paddingHorizontal: spacing.sm },
});
