import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp, useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import { Button, Spinner, Text } from '../ui';

export function NextPageFooter(): ReactElement | null {
  const { driveLogService } = useApp();
  const nextPageStatus = useAppStore('driveLog', (state) => state.nextPageStatus);
  if (nextPageStatus === 'none') return null;

  return (
    <View style={styles.footer}>
      {nextPageStatus === 'available' ? (
        <Spinner />
      ) : (
        <>
          <Text color="onSurfaceVariant" align="center">
            {messages.log.nextPageFailed}
          </Text>
          <Button
            label={messages.common.retry}
            variant="tonal"
            icon="refresh"
            onPress={() => void driveLogService.loadNextPage()}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
