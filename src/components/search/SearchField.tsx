import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAppColorScheme, usePalette } from '../../contexts/ColorSchemeContext';
import { messages } from '../../i18n';
import { fixedColors, fontFamilies, spacing, textVariants, touchTarget } from '../../theme';
import { Card, Icon, Spinner, Touchable } from '../ui';

interface SearchFieldProps {
  query: string;
  placeholder: string;
  isLoading: boolean;
  onChangeQuery: (query: string) => void;
  onSubmit: () => void;
}

/** Far above the backend's limit, because a map link can end with its coordinates. */
const MAX_INPUT_LENGTH = 4096;

export function SearchField({
  query,
  placeholder,
  isLoading,
  onChangeQuery,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    <Card style={styles.field}>
      <View style={styles.accessory}>
        {isLoading ? <Spinner /> : <Icon name="search" color="primaryLabel" />}
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={messages.search.inputLabel}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={MAX_INPUT_LENGTH}
        disableFullscreenUI
        maxFontSizeMultiplier={textVariants.subtitle.maxFontScale}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.onSurfaceVariant}
        selectionColor={palette.primary}
        style={[styles.input, { color: palette.onSurface }]}
      />
      {query !== '' && (
        <Touchable
          aria-label={messages.search.clearQuery}
          onPress={clearQuery}
          style={styles.accessory}
        >
          <Icon name="close-circle" size={20} color="onSurfaceVariant" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    height: 52,
    padding: 0,
    paddingHorizontal: spacing.xs,
    borderColor: fixedColors.primary,
  },
  accessory: { width: touchTarget.minimum, alignItems: 'center', justifyContent: 'center' },
  // The field's border is the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 2,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.subtitle.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
