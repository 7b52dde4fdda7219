import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingLocation } from './MissingLocation';
import { RouteFailure } from './RouteFailure';
import { RouteOptions } from './RouteOptions';
import { useApp } from '../../contexts/AppContext';
import { useIsLandscape, useWindowHeight } from '../../contexts/CompactLayoutContext';
import { formatPlaceAddress } from '../../services/search/placeText';
import type { RoutePlan } from '../../stores/destinationState';
import { spacing } from '../../theme';
import { SavePlaceButton } from '../search/SavePlaceButton';
import { Sheet, SHEET_HANDLE_HEIGHT, SheetHeader } from '../ui';

interface DestinationSheetProps {
  plan: RoutePlan;
  /** Measures the sheet below its handle. */
  onContentLayout: (event: LayoutChangeEvent) => void;
}

/** In portrait, the sheet leaves at least this much of the map visible. */
const MIN_MAP_HEIGHT = 120;

export function DestinationSheet({ plan, onContentLayout }: DestinationSheetProps): ReactElement {
  const { destinationService } = useApp();
  const insets = useSafeAreaInsets();
  const topMargin = Math.max(insets.top, spacing.sm) + (useIsLandscape() ? 0 : MIN_MAP_HEIGHT);
  const maxHeight = useWindowHeight() - topMargin - SHEET_HANDLE_HEIGHT;

  function closeSheet(): void {
    destinationService.clearPlan();
  }

  return (
    <Sheet onClose={closeSheet}>
      <BottomSheetView
        onLayout={onContentLayout}
        style={{ maxHeight, paddingBottom: Math.max(insets.bottom, spacing.md) }}
      >
        <SheetHeader
          title={plan.place.name}
          subtitle={formatPlaceAddress(plan.place)}
          onClose={closeSheet}
        >
          <SavePlaceButton place={plan.place} />
        </SheetHeader>
        {plan.status === 'noLocation' && <MissingLocation />}
        {plan.status === 'failed' && <RouteFailure failure={plan.failure} />}
        {(plan.status === 'routing' || plan.status === 'ready') && (
          <RouteOptions plan={plan.status === 'ready' ? plan : null} />
        )}
      </BottomSheetView>
    </Sheet>
  );
}
