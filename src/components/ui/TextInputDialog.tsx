import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { messages } from '../../i18n';
import { spacing } from '../../theme';

interface TextInputFormProps extends Omit<TextFieldProps, 'text' | 'onChangeText' | 'onSubmit'> {
  title: string;
  initialText: string;
  /** Further actions, under the buttons. */
  children?: ReactNode;
  /** Keep the dialog open after a failed save, so the text is not lost. */
  onSave: (text: string) => void;
  onCancel: () => void;
}

interface TextInputDialogProps extends TextInputFormProps {
  isVisible: boolean;
}

/** Edits one line of text, which starts as `initialText` each time the dialog opens. */
export function TextInputDialog({ isVisible, ...formProps }: TextInputDialogProps): ReactElement {
  return (
    <DialogFrame isVisible={isVisible} onRequestClose={formProps.onCancel}>
      <TextInputForm {...formProps} />
    </DialogFrame>
  );
}

function TextInputForm({
  title,
  initialText,
  children,
  onSave,
  onCancel,
  ...fieldProps
}: TextInputFormProps): ReactElement {
  const [text, setText] = useState(initialText);

  return (
    <>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <TextField {...fieldProps} text={text} onChangeText={setText} onSubmit={() => onSave(text)} />
      <View style={styles.buttons}>
        <Button
          label={messages.common.cancel}
          variant="tonal"
          onPress={onCancel}
          style={styles.button}
        />
        <Button label={messages.common.save} onPress={() => onSave(text)} style={styles.button} />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
