import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../components/app/Screen';
import { ReturnToRouteBar } from '../components/navigation/ReturnToRouteBar';
import { EarlierEndDialog } from '../components/summary/EarlierEndDialog';
import { NoSignalCard } from '../components/summary/NoSignalCard';
import { SpeedChartCard } from '../components/summary/SpeedChartCard';
import { StatGrid } from '../components/summary/StatGrid';
import { SummaryHeader } from '../components/summary/SummaryHeader';
import { TimeSplitCard } from '../components/summary/TimeSplitCard';
import { Button, EmptyState } from '../components/ui';
import { useApp } from '../contexts/AppContext';
import { useAsyncResult } from '../hooks/useAsyncResult';
import { messages } from '../i18n';
import { SCREEN_MARGIN, spacing } from '../theme';

export function DriveSummaryScreen(): ReactElement {
  const { driveLogService } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { result, reload } = useAsyncResult(
    useCallback(() => driveLogService.loadDriveSummary(id), [driveLogService, id]),
  );
  const { summary } = messages.log;

  const footer = (
    <>
      <ReturnToRouteBar />
      <Button label={messages.common.done} size="large" onPress={() => router.dismissTo('/log')} />
    </>
  );

  return (
    <Screen footer={footer}>
      {result?.status === 'ready' && (
        <ScrollView
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
          // Otherwise this view consumes the first tap in the rename dialog, which is its descendant.
          keyboardShouldPersistTaps="handled"
        >
          <SummaryHeader drive={result.drive} personalBests={result.personalBests} />
          <NoSignalCard drive={result.drive} />
          <SpeedChartCard drive={result.drive} />
          <StatGrid drive={result.drive} />
          <TimeSplitCard drive={result.drive} />
        </ScrollView>
      )}
      {result?.status === 'ready' && result.earlierEnd && (
        <EarlierEndDialog drive={result.drive} earlierEnd={result.earlierEnd} onChosen={reload} />
      )}
      {result?.status === 'notFound' && <EmptyState icon="search-outline" {...summary.notFound} />}
      {result?.status === 'failed' && (
        <EmptyState icon="alert-circle-outline" tone="error" {...summary.loadFailed}>
          <Button label={messages.common.retry} variant="tonal" icon="refresh" onPress={reload} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});
