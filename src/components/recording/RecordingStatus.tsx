import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { useHasGpsSignal } from '../../hooks/useLiveSpeed';
import { messages } from '../../i18n';
import { Icon, Label } from '../ui';

export function RecordingDot(): ReactElement {
  return <Icon name="ellipse" size={10} color={useHasGpsSignal() ? 'error' : 'warning'} />;
}

/** The dot and its label. Fills the remaining width of a row. */
export function RecordingStatus(): ReactElement {
  const hasGpsSignal = useHasGpsSignal();
  const isStored = useAppStore('recording', (state) => state.liveDrive?.storedDistanceM === null);
  const { recording, notStored, waitingForGps } = messages.recordingControls;
  const recordingLabel = isStored ? recording : notStored;

  return (
    <View style={styles.status}>
      <RecordingDot />
      <Label color={hasGpsSignal ? 'error' : 'warning'}>
        {hasGpsSignal ? recordingLabel : waitingForGps}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
