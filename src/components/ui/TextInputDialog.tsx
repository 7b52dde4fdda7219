import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';
import { useAppColorScheme, usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';
import { fontFamilies, radius, spacing, textVariants } from '../../theme';

interface TextInputFormProps {
  title: string;
  label: string;
  initialText: string;
  /** The text that applies when the field is left empty. */
  placeholder?: string;
  maxLength: number;
  /** Shown under the field. Keep the dialog open after a failed save, so the text is not lost. */
  errorMessage?: string;
  /** Further actions, under the buttons. */
  children?: ReactNode;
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
  label,
  initialText,
  placeholder,
  maxLength,
  errorMessage,
  children,
  onSave,
  onCancel,
}: TextInputFormProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const [text, setText] = useState(initialText);

  return (
    <>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <View style={styles.field}>
        <Text variant="caption" weight="semibold" color="onSurfaceVariant" aria-hidden>
          {label}
        </Text>
        <TextInput
          aria-label={label}
          value={text}
          placeholder={placeholder}
          onChangeText={setText}
          onSubmitEditing={() => onSave(text)}
          autoFocus
          selectTextOnFocus
          disableFullscreenUI
          autoComplete="off"
          clearButtonMode="while-editing"
          enterKeyHint="done"
          maxLength={maxLength}
          maxFontSizeMultiplier={textVariants.subtitle.maxFontScale}
          keyboardAppearance={colorScheme}
          placeholderTextColor={palette.onSurfaceVariant}
          selectionColor={palette.primary}
          style={[
            styles.input,
            {
              color: palette.onSurface,
              backgroundColor: palette.background,
              borderColor: errorMessage ? palette.error : palette.primary,
            },
          ]}
        />
        {errorMessage ? (
          <Text variant="caption" color="error" role="alert">
            {errorMessage}
          </Text>
        ) : null}
      </View>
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
  field: { gap: spacing.xs },
  // The border is the focus indicator.
  input: {
    height: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.subtitle.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
