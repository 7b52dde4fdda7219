import { MAX_QUERY_LENGTH } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { ActionButton, BackButton, CAR_ICON_NAMES, useDispatchAction } from './CarControls';
import { CAR_MARGIN } from './carLayout';
import { PlaceRow } from './PlaceRow';
import { Card, EmptyState, Icon, Label, Spinner } from '../../src/components/ui';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { fontFamilies, radius, spacing, textVariants } from '../../src/theme';
import type { CarSearchTemplate } from '../../src/types/car';

export function SearchView(template: CarSearchTemplate): ReactElement {
  const palette = usePalette();
  const { sectionTitle, rows, notice } = template;

  return (
    <View style={[StyleSheet.absoluteFill, styles.view, { backgroundColor: palette.background }]}>
      <View style={styles.header}>
        <BackButton />
        <SearchField {...template} />
      </View>
      {notice && (
        <EmptyState {...notice} icon={CAR_ICON_NAMES[notice.icon]}>
          {notice.buttons?.map((button) => (
            <ActionButton key={button.label} button={button} style={styles.noticeButton} />
          ))}
        </EmptyState>
      )}
      {rows.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Label style={styles.sectionTitle}>{sectionTitle}</Label>
          {rows.map((row, index) => (
            <PlaceRow key={index} row={row} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function SearchField({ placeholder, query, isLoading }: CarSearchTemplate): ReactElement {
  const dispatchAction = useDispatchAction();
  const palette = usePalette();

  return (
    <Card style={[styles.field, { borderColor: palette.primary }]}>
      <Icon name="search" size={24} color="onSurfaceVariant" />
      <TextInput
        aria-label={placeholder}
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={palette.onSurfaceVariant}
        value={query}
        onChangeText={(text) => dispatchAction({ type: 'changeQuery', query: text })}
        onSubmitEditing={() => dispatchAction({ type: 'submitQuery' })}
        style={[styles.input, { color: palette.onSurface }]}
      />
      {isLoading && <Spinner />}
    </Card>
  );
}

const styles = StyleSheet.create({
  view: { gap: spacing.md, paddingTop: CAR_MARGIN, paddingHorizontal: CAR_MARGIN },
  header: { flexDirection: 'row', gap: spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 0,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.title.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sectionTitle: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  noticeButton: { minWidth: 200 },
});
