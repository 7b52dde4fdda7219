import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import { FLOATING_BUTTON_SIZE, ToastHost } from '../ui';

interface MapOpenAreaProps {
  /** Shown at the top, above the toast. */
  messages: ReactNode;
  onMessagesLayout: (event: LayoutChangeEvent) => void;
  buttons: ReactNode;
  buttonsEdge: 'top' | 'bottom';
  /** Measures the group of buttons. */
  buttonsSize: { width: number; height: number };
  onButtonsLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/**
 * The part of the map that the main controls leave open. Its buttons form a column on the right,
 * or a row at the bottom when the area is too short for a column.
 */
export function MapOpenArea({
  messages,
  onMessagesLayout,
  buttons,
  buttonsEdge,
  buttonsSize,
  onButtonsLayout,
  children,
}: MapOpenAreaProps): ReactElement {
  const [size, handleLayout] = useLayoutSize({ width: 0, height: Infinity });
  const isRow = size.height < Math.max(buttonsSize.width, buttonsSize.height);
  const isBesideButtons = Boolean(buttons) && buttonsEdge === 'top';

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View
        style={[styles.messages, isBesideButtons && styles.besideButtons]}
        onLayout={onMessagesLayout}
      >
        {messages}
        <ToastHost />
      </View>
      <View
        style={[styles.buttons, isRow ? styles.buttonRow : { [buttonsEdge]: 0 }]}
        onLayout={onButtonsLayout}
      >
        {buttons}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  messages: { zIndex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  besideButtons: { marginRight: FLOATING_BUTTON_SIZE + spacing.sm },
  buttons: { position: 'absolute', right: 0, gap: 6, pointerEvents: 'box-none' },
  buttonRow: { bottom: 0, flexDirection: 'row-reverse' },
});
