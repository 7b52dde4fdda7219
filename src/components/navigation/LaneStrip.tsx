import type { DrivingSide, Lane, LaneDirection } from '@pacenote/contract';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { messages } from '../../i18n';
import { fixedColors } from '../../theme';

interface LaneStripProps {
  lanes: Lane[];
  drivingSide: DrivingSide;
}

interface Arrow {
  path: string;
  /** -1 mirrors `path` to the left, 1 keeps it to the right, and 0 is straight on. */
  side: number;
}

const LANE_WIDTH = 48;
const LANE_HEIGHT = 32;
/** Centers a lane's arrows when they all turn to one side. */
const STEM_OFFSET = 5;
const INVALID_ARROW_OPACITY = 0.4;

// Every path starts at the same stem, so the arrows of one lane overlay into one symbol.
const PATHS = {
  straight: 'M0 13V-13M-5-8 0-13 5-8',
  slight: 'M0 13V9Q0 5 3 2L14-7M7.5-7.5 14-7 13.5-.5',
  turn: 'M0 13V4Q0-1 5-1H13M8-6 13-1 8 4',
  sharp: 'M0 13V-3Q0-7 3-4L12 5M12-2V5H5',
  merge: 'M0 13V8C0 2 9 2 9-4V-13M4-8 9-13 14-8',
  uturn: 'M0 13V-4A5 5 0 0 1 10-4V6M5 1 10 6 15 1',
};

const ARROWS = new Map<string, Arrow>(
  Object.entries({
    'sharp-left': { path: PATHS.sharp, side: -1 },
    left: { path: PATHS.turn, side: -1 },
    'slight-left': { path: PATHS.slight, side: -1 },
    'merge-left': { path: PATHS.merge, side: -1 },
    straight: { path: PATHS.straight, side: 0 },
    'merge-right': { path: PATHS.merge, side: 1 },
    'slight-right': { path: PATHS.slight, side: 1 },
    right: { path: PATHS.turn, side: 1 },
    'sharp-right': { path: PATHS.sharp, side: 1 },
  } satisfies Record<Exclude<LaneDirection, 'uturn'>, Arrow>),
);

/** The lanes before a junction, with the arrows of the route in white. It scales down to fit. */
export function LaneStrip({ lanes, drivingSide }: LaneStripProps): ReactElement {
  const validLaneNumbers = lanes.flatMap((lane, index) => (lane.isValid ? index + 1 : []));

  return (
    <View
      accessible
      aria-label={messages.navigation.lanes(validLaneNumbers, lanes.length)}
      style={styles.strip}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-LANE_HEIGHT / 2} ${lanes.length * LANE_WIDTH} ${LANE_HEIGHT}`}
        fill="none"
        stroke={fixedColors.onFill}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {lanes.map((lane, index) => (
          <Fragment key={index}>
            {index > 0 && <LaneDivider x={index * LANE_WIDTH} />}
            <LaneArrows lane={lane} drivingSide={drivingSide} x={(index + 0.5) * LANE_WIDTH} />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

function LaneDivider({ x }: { x: number }): ReactElement {
  return <Line x1={x} x2={x} y1={-14} y2={14} strokeOpacity={0.35} strokeDasharray="3 4" />;
}

interface LaneArrowsProps {
  lane: Lane;
  drivingSide: DrivingSide;
  x: number;
}

function LaneArrows({ lane, drivingSide, x }: LaneArrowsProps): ReactElement {
  const arrows = getArrows(lane.directions, drivingSide);
  const validDirections = lane.validDirection ? [lane.validDirection] : lane.directions;
  const validArrows = lane.isValid ? getArrows(validDirections, drivingSide) : [];
  const sides = arrows.map(({ side }) => side);
  const stemX = x - STEM_OFFSET * (Math.min(0, ...sides) + Math.max(0, ...sides));

  return (
    <G transform={`translate(${stemX} 0)`} strokeWidth={3}>
      <G opacity={INVALID_ARROW_OPACITY}>{arrows.map(renderArrow)}</G>
      {validArrows.map(renderArrow)}
    </G>
  );
}

/** Skips an unknown direction. */
function getArrows(directions: string[], drivingSide: DrivingSide): Arrow[] {
  const uturnArrow = { path: PATHS.uturn, side: drivingSide === 'right' ? -1 : 1 };
  return directions.flatMap((direction) =>
    direction === 'uturn' ? uturnArrow : (ARROWS.get(direction) ?? []),
  );
}

function renderArrow({ path, side }: Arrow, index: number): ReactElement {
  return <Path key={index} d={path} transform={side < 0 ? 'scale(-1 1)' : undefined} />;
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: '76%' },
});
