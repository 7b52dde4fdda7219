import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '../ui';

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(children, (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
