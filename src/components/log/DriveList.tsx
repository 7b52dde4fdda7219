import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { DriveRow } from './DriveRow';
import { createLogItems, type LogItem } from './logItems';
import { MonthHeading } from './MonthHeading';
import { NextPageFooter } from './NextPageFooter';
import { TotalsCard } from './TotalsCard';
import { useApp, useAppStore } from '../../contexts/AppContext';
import type { Drive } from '../../types/drive';

function openDrive({ id }: Drive): void {
  router.navigate({ pathname: '/drive/[id]', params: { id } });
}

/** The rendered part of the list, in screen heights. Each row has its own gesture handlers. */
const WINDOW_SIZE = 7;

/** Not a `FlashList`, which measures hidden rows as zero height and so loses its scroll position. */
export function DriveList({ todayMs }: { todayMs: number }): ReactElement {
  const { driveLogService, recordingService } = useApp();
  const drives = useAppStore('driveLog', (state) => state.drives);
  const items = useMemo(() => createLogItems(drives), [drives]);
  const listRef = useRef<FlatList<LogItem>>(null);
  const [openDriveId, setOpenDriveId] = useState<string | null>(null);

  useScrollToTop(listRef);
  useEffect(
    () =>
      recordingService.addSaveListener(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [recordingService],
  );

  const handleOpenChange = useCallback((driveId: string, isOpen: boolean) => {
    if (isOpen) setOpenDriveId(driveId);
    else setOpenDriveId((currentId) => (currentId === driveId ? null : currentId));
  }, []);

  const handleDelete = useCallback(
    (drive: Drive) => void driveLogService.deleteDrive(drive),
    [driveLogService],
  );

  function renderItem({ item }: ListRenderItemInfo<LogItem>): ReactElement {
    return item.type === 'month' ? (
      <MonthHeading monthStartMs={item.monthStartMs} />
    ) : (
      <DriveRow
        drive={item.drive}
        todayMs={todayMs}
        isOpen={item.drive.id === openDriveId}
        onOpenChange={handleOpenChange}
        onPress={openDrive}
        onDelete={handleDelete}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={<TotalsCard todayMs={todayMs} />}
      ListFooterComponent={NextPageFooter}
      onScrollBeginDrag={() => setOpenDriveId(null)}
      onEndReached={() => void driveLogService.loadNextPage()}
      onEndReachedThreshold={1}
    />
  );
}
