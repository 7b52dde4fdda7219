import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from './Text';
import { useAppColorScheme, usePalette } from '../../contexts/ColorSchemeContext';
import { fontFamilies, radius, spacing, textVariants } from '../../theme';

export interface TextFieldProps {
  label: string;
  text: string;
  /** The text that applies when the field is left empty. */
  placeholder?: string;
  maxLength: number;
  /** Shown under the field. */
  errorMessage?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** One labelled line of text, focused when it mounts. */
export function TextField({
  label,
  text,
  placeholder,
  maxLength,
  errorMessage,
  onChangeText,
  onSubmit,
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();

  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="onSurfaceVariant" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={text}
        placeholder={placeholder}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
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
});
