import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { messages } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../theme';
import type { PresetId } from '../../types/savedPlace';
import { Text } from '../ui';

interface PresetHeaderProps {
  presetId: PresetId;
  /** Called by Android's back button. */
  onCancel: () => void;
}

export function PresetHeader({ presetId, onCancel }: PresetHeaderProps): ReactElement {
  useAndroidBackButton(onCancel);

  return (
    <Text variant="title" role="heading" style={styles.title}>
      {messages.savedPlaces.setPreset[presetId]}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
