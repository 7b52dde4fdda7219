import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { CompactLayoutProvider } from '../../contexts/CompactLayoutContext';
import { messages } from '../../i18n';
import { Button, EmptyState, type IconName } from '../ui';

interface FailurePageProps {
  icon: IconName;
  title: string;
  body: string;
  /** Defaults to Retry. */
  action?: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it uses no navigator and measures the window itself. */
export function FailurePage({
  action = messages.common.retry,
  onRetry,
  ...messageProps
}: FailurePageProps): ReactElement {
  const palette = usePalette();

  return (
    <CompactLayoutProvider>
      <SafeAreaView style={[styles.page, { backgroundColor: palette.background }]}>
        <EmptyState tone="error" {...messageProps}>
          <Button label={action} icon="refresh" size="large" onPress={onRetry} />
        </EmptyState>
      </SafeAreaView>
    </CompactLayoutProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
