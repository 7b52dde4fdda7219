import type { DrivingSide, Lane } from '@pacenote/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BannerCard } from './BannerCard';
import { useBannerSizes } from './bannerSizes';
import { type BannerStep, getBannerText } from './bannerText';
import { LaneStrip } from './LaneStrip';
import { ManeuverIcon } from './ManeuverIcon';
import { ExitBadge, RoadRefBadges } from './SignBadges';
import { ThenPreview } from './ThenPreview';
import { useAreControlsCondensed } from '../../contexts/CondensedControlsContext';
import { spacing } from '../../theme';
import type { Quantity } from '../../types/quantity';
import { formatQuantity } from '../../utils/format';
import { QuantityText, Text } from '../ui';

interface ManeuverCardProps {
  step: BannerStep;
  thenStep: BannerStep | null;
  lanes: Lane[] | null;
  drivingSide: DrivingSide;
  distance: Quantity;
}

const MAX_SHORT_EXIT_LENGTH = 4;

/** The next maneuver, with its signpost instead of the instruction when it has one. */
export function ManeuverCard({
  step,
  thenStep,
  lanes,
  drivingSide,
  distance,
}: ManeuverCardProps): ReactElement {
  const sizes = useBannerSizes();
  const isCondensed = useAreControlsCondensed();
  const { exitNumber } = step;
  const { roadRefs, text } = getBannerText(step, sizes);

  const footer = (lanes || thenStep) && !isCondensed && (
    <>
      {lanes && <LaneStrip lanes={lanes} drivingSide={drivingSide} />}
      {thenStep && <ThenPreview {...thenStep} drivingSide={drivingSide} />}
    </>
  );

  return (
    <BannerCard
      fill="primaryFill"
      icon={<ManeuverIcon {...step} drivingSide={drivingSide} size={sizes.icon} color="onFill" />}
      label={`${formatQuantity(distance)}, ${step.instruction}`}
      footer={footer}
    >
      <View style={styles.distanceRow}>
        <QuantityText
          quantity={distance}
          variant={sizes.distance}
          color="onFill"
          unitColor="onFill"
          style={styles.distance}
        />
        {exitNumber && (
          <ExitBadge
            exitNumber={exitNumber}
            variant={exitNumber.length > MAX_SHORT_EXIT_LENGTH ? 'overlay' : 'body'}
            fill="onFill"
            color="primaryDeepFill"
          />
        )}
      </View>
      <View style={styles.signRow}>
        <RoadRefBadges roadRefs={roadRefs} variant={sizes.badge} color="onFill" />
        <Text
          variant={text.length > sizes.maxShortLength ? sizes.longText : sizes.shortText}
          weight="semibold"
          color="onFill"
          numberOfLines={sizes.lineCount}
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  distanceRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  distance: { flexShrink: 0 },
  signRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  text: { flex: 1 },
});
