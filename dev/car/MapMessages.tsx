import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, CAR_ICON_NAMES } from './CarControls';
import { CAR_BOTTOM_MARGIN, CAR_MARGIN, SIDE_PANEL_WIDTH } from './carLayout';
import { StatRow } from './StatRow';
import { Card, FadeInView, Icon, IconMessage, Text } from '../../src/components/ui';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { spacing, toneColors } from '../../src/theme';
import type { CarAlert, CarButton, CarNotice } from '../../src/types/car';

export function NoticeCard({ icon, buttons, ...message }: CarNotice): ReactElement {
  return (
    <FadeInView>
      <Card variant="floating" style={styles.notice}>
        <IconMessage icon={CAR_ICON_NAMES[icon]} {...message} />
        {buttons && <ButtonRow buttons={buttons} />}
      </Card>
    </FadeInView>
  );
}

interface AlertOverlayProps {
  alert: CarAlert;
  /** When true, the alert does not overlap the left column or the speed badge. */
  isBesideGuidance: boolean;
}

export function AlertOverlay({ alert, isBesideGuidance }: AlertOverlayProps): ReactElement {
  const palette = usePalette();

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        isBesideGuidance && styles.besideGuidance,
        { backgroundColor: palette.scrim },
      ]}
    >
      <FadeInView role="alert" style={styles.alertFrame}>
        <Card variant="floating" style={styles.alert}>
          <View style={styles.header}>
            <Icon
              name={CAR_ICON_NAMES[alert.icon]}
              size={34}
              color={toneColors[alert.tone].content}
            />
            <View style={styles.fill}>
              <Text variant="headline" role="heading">
                {alert.title}
              </Text>
              <Text variant="subtitle" weight="regular" color="onSurfaceVariant">
                {alert.body}
              </Text>
            </View>
          </View>
          {alert.stats && <StatRow stats={alert.stats} variant="headline" />}
          {alert.buttons && <ButtonRow buttons={alert.buttons} />}
        </Card>
      </FadeInView>
    </View>
  );
}

function ButtonRow({ buttons }: { buttons: CarButton[] }): ReactElement {
  return (
    <View style={styles.buttons}>
      {buttons.map((button) => (
        <ActionButton key={button.label} button={button} style={styles.fill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { gap: spacing.md, padding: spacing.md },
  scrim: { alignItems: 'center', justifyContent: 'center', padding: CAR_MARGIN },
  besideGuidance: {
    justifyContent: 'flex-end',
    paddingLeft: SIDE_PANEL_WIDTH + 2 * CAR_MARGIN,
    paddingBottom: CAR_BOTTOM_MARGIN,
  },
  alertFrame: { width: '100%', maxWidth: 480 },
  alert: { gap: spacing.xl, padding: spacing.xl },
  header: { flexDirection: 'row', gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
