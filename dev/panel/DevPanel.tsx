import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section, SwitchRow } from './controls';
import { DataSection } from './DataSection';
import { DriveSection } from './DriveSection';
import { EventSection } from './EventSection';
import { LocationSection } from './LocationSection';
import { ServicesSection } from './ServicesSection';
import { useStandIns, useWorldState } from './StandInsContext';
import { useAppStore } from '../../src/contexts/AppContext';
import { spacing } from '../../src/theme';

/** The controls of the simulated world, in one or two columns. */
export function DevPanel(): ReactElement {
  const { platform, world } = useStandIns();
  const { usesDeviceGps } = useWorldState();
  const isRecording = useAppStore('recording', (recording) => recording.status !== 'idle');

  return (
    <View testID="dev-panel" style={styles.panel}>
      <View style={styles.column}>
        {/* Changing the source would make the position jump within a recording. */}
        {platform.locationProvider && !isRecording && (
          <Section title="Location source">
            <SwitchRow
              label="Use this phone’s GPS"
              isOn={usesDeviceGps}
              onChange={(isOn) => world.setState({ usesDeviceGps: isOn })}
            />
          </Section>
        )}
        {!usesDeviceGps && <DriveSection />}
        <EventSection />
      </View>
      <View style={styles.column}>
        <ServicesSection />
        {!usesDeviceGps && <LocationSection />}
        <DataSection />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: spacing.md },
});
