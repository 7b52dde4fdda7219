import {
  getManeuverDefinition,
  getStreetName,
  isSameStreet,
  type MergedManeuver,
  ValhallaType,
} from './maneuver';

const COMPASS_POINTS = 'north northeast east southeast south southwest west northwest'.split(' ');
const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const TRAILING_PARENTHESES = / \(.*\)$/;

const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

function formatAction(maneuver: MergedManeuver, phrase: string): string {
  const exitCount = maneuver.roundaboutExit;
  if (exitCount) {
    const ordinal = `${exitCount}${ORDINAL_SUFFIXES[ordinalRules.select(exitCount)]}`;
    return `At the roundabout, take the ${ordinal} exit`;
  }
  const exitNumber = maneuver.sign?.exit_number_elements?.[0].text;
  return exitNumber ? phrase.replace('the exit', () => `exit ${exitNumber}`) : phrase;
}

/** Returns one short sentence without a full stop, so that a client can embed it in another. */
export function formatInstruction(maneuver: MergedManeuver, previous?: MergedManeuver): string {
  const [maneuverType, phrase] = getManeuverDefinition(maneuver);
  const endsOnRoundabout =
    maneuver.type === ValhallaType.RoundaboutEnter && !maneuver.roundaboutExit;
  if (maneuverType === 'arrive' || maneuverType === 'ferry' || endsOnRoundabout) return phrase;

  const streetName =
    getStreetName(maneuver)?.replace(TRAILING_PARENTHESES, '') ??
    maneuver.sign?.exit_branch_elements?.[0].text;
  if (maneuverType === 'depart') {
    const direction = COMPASS_POINTS[Math.round((maneuver.bearing_after ?? 0) / 45) % 8];
    return streetName ? `${phrase} ${direction} on ${streetName}` : `${phrase} ${direction}`;
  }

  const action = formatAction(maneuver, phrase);
  const signedDestination = maneuver.sign?.exit_toward_elements?.[0].text;
  // At a motorway junction, drivers read the destination on the sign.
  if (signedDestination && (!streetName || /^(exit|ramp)-/.test(maneuverType))) {
    return `${action} towards ${signedDestination}`;
  }
  if (!streetName) return action;
  const isStaying = previous && maneuverType !== 'roundabout' && isSameStreet(previous, maneuver);
  return `${action} ${isStaying ? 'to stay on' : 'onto'} ${streetName}`;
}
