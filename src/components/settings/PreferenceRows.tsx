import type { ReactElement } from 'react';

import { RowGroup } from './RowGroup';
import { useApp, useAppStore } from '../../contexts/AppContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { ListRow, SegmentedControl, Switch } from '../ui';

export function PreferenceRows(): ReactElement {
  const { settingsService } = useApp();
  const voiceOn = useAppStore('settings', (settings) => settings.voiceOn);
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  const speedUnit = useSpeedUnit();
  const appearance = useAppStore('settings', (settings) => settings.appearance);
  const searchNearby = useAppStore('settings', (settings) => settings.searchNearby);
  const labels = messages.settings;

  return (
    <RowGroup>
      <ListRow icon="volume-high-outline" title={labels.voice}>
        <Switch
          label={labels.voice}
          isOn={voiceOn}
          onChange={(isOn) => void settingsService.updateSetting('voiceOn', isOn)}
        />
      </ListRow>
      <ListRow icon="navigate-outline" {...labels.searchNearby}>
        <Switch
          label={labels.searchNearby.title}
          isOn={searchNearby}
          onChange={(isOn) => void settingsService.updateSetting('searchNearby', isOn)}
        />
      </ListRow>
      <ListRow icon="speedometer-outline" title={labels.speedUnit}>
        <SegmentedControl
          label={labels.speedUnit}
          options={[
            { value: 'kmh', label: messages.common.speedUnits.kmh },
            { value: 'mph', label: messages.common.speedUnits.mph },
          ]}
          selectedValue={speedUnit}
          onChange={(value) => void settingsService.updateSetting('speedUnit', value)}
        />
      </ListRow>
      <ListRow icon="swap-horizontal-outline" title={labels.routeUnits}>
        <SegmentedControl
          label={labels.routeUnits}
          options={[
            { value: 'km', label: messages.common.units.kilometers },
            { value: 'mi', label: messages.common.units.miles },
          ]}
          selectedValue={routeUnits}
          onChange={(value) => void settingsService.updateSetting('routeUnits', value)}
        />
      </ListRow>
      <ListRow icon="contrast-outline" title={labels.appearance}>
        <SegmentedControl
          label={labels.appearance}
          options={[
            { value: 'system', label: labels.appearances.system },
            { value: 'light', label: labels.appearances.light },
            { value: 'dark', label: labels.appearances.dark },
          ]}
          selectedValue={appearance}
          onChange={(value) => void settingsService.updateSetting('appearance', value)}
        />
      </ListRow>
    </RowGroup>
  );
}
