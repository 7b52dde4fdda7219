import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, useDispatchAction } from './CarControls';
import { SidePanel } from './SidePanel';
import { Text, TextField } from '../../src/components/ui';
import { messages } from '../../src/i18n';
import { spacing } from '../../src/theme';
import type { CarAction, CarPlaceEditorTemplate } from '../../src/types/car';

export function PlaceEditorView({
  title,
  address,
  field: { initialText, ...fieldProps },
  errorMessage,
  buttons,
}: CarPlaceEditorTemplate): ReactElement {
  const dispatchAction = useDispatchAction();
  const [text, setText] = useState(initialText);
  const renameAction: CarAction = { type: 'renamePlace', text };

  return (
    <SidePanel title={title}>
      <Text color="onSurfaceVariant" numberOfLines={2}>
        {address}
      </Text>
      <TextField
        {...fieldProps}
        text={text}
        errorMessage={errorMessage ?? undefined}
        onChangeText={setText}
        onSubmit={() => dispatchAction(renameAction)}
      />
      <ActionButton button={{ label: messages.common.save, action: renameAction }} />
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <ActionButton key={button.label} button={button} style={styles.button} />
        ))}
      </View>
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
