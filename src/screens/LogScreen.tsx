import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../components/app/Screen';
import { DriveList } from '../components/log/DriveList';
import { LogHeader } from '../components/log/LogHeader';
import { Button, EmptyState, Spinner } from '../components/ui';
import { useApp, useAppStore } from '../contexts/AppContext';
import { useTodayMs } from '../hooks/useTodayMs';
import { messages } from '../i18n';

export function LogScreen(): ReactElement {
  const { driveLogService } = useApp();
  const status = useAppStore('driveLog', (state) =>
    state.status === 'ready' && state.drives.length === 0 ? 'empty' : state.status,
  );

  const todayMs = useTodayMs();

  // A new day or time zone can change the recent months and their boundaries.
  useEffect(() => {
    void driveLogService.reloadDrives();
  }, [driveLogService, todayMs]);

  return (
    <Screen isTab>
      <LogHeader hasDrives={status === 'ready'} />
      {status === 'loading' && (
        <View style={styles.loading}>
          <Spinner size="large" />
        </View>
      )}
      {status === 'ready' && <DriveList todayMs={todayMs} />}
      {status === 'empty' && (
        <EmptyState icon="speedometer-outline" title={messages.log.empty}>
          <Button
            label={messages.log.openMap}
            icon="map-outline"
            size="large"
            onPress={() => router.navigate('/')}
          />
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState icon="alert-circle-outline" tone="error" {...messages.log.loadFailed}>
          <Button
            label={messages.common.retry}
            icon="refresh"
            size="large"
            onPress={() => void driveLogService.reloadDrives()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
