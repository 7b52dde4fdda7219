import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DriveRow } from './DriveRow';
import { createLogItems, getLogItemKey, type LogItem } from './logItems';
import { NextPageFooter } from './NextPageFooter';
import { TotalsCard } from './TotalsCard';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { useTodayMs } from '../../hooks/useTodayMs';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { Label } from '../ui';

export function DriveList(): ReactElement {
  const { driveLogService } = useApp();
  const drives = useAppStore('driveLog', (state) => state.drives);
  const stopResult = useAppStore('recording', (state) => state.stopResult);
  const todayMs = useTodayMs();
  const items = useMemo(() => createLogItems(drives), [drives]);
  const listRef = useRef<FlashListRef<LogItem>>(null);
  const [openDriveId, setOpenDriveId] = useState<string | null>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    if (stopResult?.outcome === 'saved') listRef.current?.scrollToTop({ animated: false });
  }, [stopResult]);

  const handleOpenChange = useCallback((driveId: string, isOpen: boolean) => {
    if (isOpen) setOpenDriveId(driveId);
    else setOpenDriveId((currentId) => (currentId === driveId ? null : currentId));
  }, []);

  function renderItem({ item }: ListRenderItemInfo<LogItem>): ReactElement {
    return item.type === 'month' ? (
      <Label role="heading" style={styles.month}>
        {item.title}
      </Label>
    ) : (
      <DriveRow
        drive={item.drive}
        todayMs={todayMs}
        isOpen={item.drive.id === openDriveId}
        onOpenChange={handleOpenChange}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getLogItemKey}
      getItemType={(item) => item.type}
      ListHeaderComponent={TotalsCard}
      ListFooterComponent={NextPageFooter}
      // Enabled, it would keep a drive that is added or restored at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => setOpenDriveId(null)}
      onEndReached={() => void driveLogService.loadNextPage()}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
