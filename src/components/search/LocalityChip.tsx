import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { messages } from '../../i18n';
import { touchTarget } from '../../theme';
import { Chip, Touchable } from '../ui';

interface LocalityChipProps {
  /** The words that follow the typed text in the query. */
  label: string;
  onRemove: () => void;
}

export function LocalityChip({ label, onRemove }: LocalityChipProps): ReactElement {
  return (
    <Touchable
      aria-label={messages.search.removeLocality(label)}
      onPress={onRemove}
      style={styles.target}
    >
      <Chip icon="navigate" label={label} trailingIcon="close" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: touchTarget.minimum,
  },
});
