import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton, BackButton, CAR_ICON_NAMES, useDispatchAction } from './CarControls';
import { CAR_MARGIN } from './carLayout';
import { GuidancePanel } from './MapPanels';
import { PlaceRow } from './PlaceRow';
import { LocalityChip } from '../../src/components/search/LocalityChip';
import { PlaceListSkeleton } from '../../src/components/search/PlaceListSkeleton';
import { SearchField } from '../../src/components/search/SearchField';
import { ShortcutButton } from '../../src/components/search/ShortcutButton';
import { EmptyState, Label } from '../../src/components/ui';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { CondensedControlsContext } from '../../src/contexts/CondensedControlsContext';
import { spacing } from '../../src/theme';
import type { CarGuidance, CarSearchTemplate } from '../../src/types/car';

export function SearchView({
  placeholder,
  query,
  localityChip,
  shortcuts,
  isLoading,
  sectionTitle,
  rows,
  notice,
  guidance,
}: CarSearchTemplate & { guidance: CarGuidance | null }): ReactElement {
  const dispatchAction = useDispatchAction();
  const palette = usePalette();

  return (
    <View style={[StyleSheet.absoluteFill, styles.view, { backgroundColor: palette.background }]}>
      {guidance && (
        <CondensedControlsContext value>
          <GuidancePanel guidance={guidance} />
        </CondensedControlsContext>
      )}
      <View style={styles.header}>
        <BackButton />
        <SearchField
          query={query}
          placeholder={placeholder}
          isLoading={isLoading}
          onChangeQuery={(text) => dispatchAction({ type: 'changeQuery', query: text })}
          onSubmit={() => dispatchAction({ type: 'submitQuery' })}
        />
        {localityChip && (
          <View style={styles.chip}>
            <LocalityChip
              label={localityChip.label}
              onRemove={() => dispatchAction(localityChip.action)}
            />
          </View>
        )}
      </View>
      {shortcuts.length > 0 && (
        <View style={styles.shortcuts}>
          {shortcuts.map(({ category, label, action }) => (
            <View key={category} style={styles.shortcut}>
              <ShortcutButton
                category={category}
                label={label}
                onPress={() => dispatchAction(action)}
              />
            </View>
          ))}
        </View>
      )}
      {notice && (
        <EmptyState {...notice} icon={CAR_ICON_NAMES[notice.icon]}>
          {notice.buttons?.map((button) => (
            <ActionButton key={button.label} button={button} style={styles.noticeButton} />
          ))}
        </EmptyState>
      )}
      {rows.length === 0 && isLoading && <PlaceListSkeleton />}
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

const styles = StyleSheet.create({
  view: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: CAR_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chip: { maxWidth: 280 },
  shortcuts: { flexDirection: 'row', paddingVertical: spacing.sm },
  shortcut: { flex: 1 },
  sectionTitle: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  noticeButton: { minWidth: 200 },
});
