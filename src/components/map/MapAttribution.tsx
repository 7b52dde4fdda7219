import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorSchemeContext } from '../../contexts/ColorSchemeContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useMapTheme } from '../../hooks/useMapTheme';
import { messages } from '../../i18n';
import { palettes, radius, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { MapboxLogo } from './MapboxLogo';

const { attribution } = messages.map;

const CREDIT_LINKS = [
  { label: attribution.mapbox, url: 'https://www.mapbox.com/about/maps/' },
  { label: attribution.openStreetMap, url: 'https://www.openstreetmap.org/copyright' },
];
const IMAGERY_LINK = { label: attribution.imagery, url: 'https://www.maxar.com/' };
const FEEDBACK_LINK = { label: attribution.feedback, url: 'https://apps.mapbox.com/feedback/' };

/** The logo and credits that Mapbox and OpenStreetMap require on every map. */
export function MapAttribution(): ReactElement {
  const mapTheme = useMapTheme();
  const runExternalAction = useExternalAction();
  const links = [
    ...CREDIT_LINKS,
    ...(mapTheme.hasSatelliteImagery ? [IMAGERY_LINK] : []),
    FEEDBACK_LINK,
  ];

  return (
    <ColorSchemeContext value={mapTheme.colorScheme}>
      <View style={styles.row}>
        <MapboxLogo />
        <View
          style={[
            styles.links,
            { backgroundColor: palettes[mapTheme.colorScheme].translucentSurface },
          ]}
        >
          {links.map(({ label, url }) => (
            <Touchable
              key={url}
              role="link"
              onPress={() => runExternalAction((operatingSystem) => operatingSystem.openUrl(url))}
            >
              <Text
                variant="small"
                color="onSurfaceVariant"
                allowFontScaling={false}
                style={styles.link}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  links: {
    flexShrink: 1,
    marginLeft: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingHorizontal: 6,
    borderRadius: radius.small,
  },
  link: { fontSize: 10 },
});
