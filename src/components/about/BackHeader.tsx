import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { messages } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

export function BackHeader({ title }: { title: string }): ReactElement {
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={messages.common.back} onPress={goBack} />
      <Text variant="headline" role="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.md },
});
