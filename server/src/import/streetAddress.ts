import type { Feature } from './feature';

export type StreetAddressFormatter = (
  feature: Pick<Feature, 'street' | 'houseNumber'>,
) => string | undefined;

const ENGLISH_OR_FRENCH_STREET =
  / (Street|Road|Lane|Avenue|Drive|Way|Close|Court|Place|Square)\b|^(Rue|Avenue|Boulevard|Chemin|Route|Impasse|Allée|Place) /;
const MIN_NUMBER_FIRST_SHARE = 0.3;

/**
 * Chooses between "12 Fleet Street" and "Landstrasse 12" from the language of the street names,
 * because a clipped extract does not state its country.
 */
export function createStreetAddressFormatter(features: Feature[]): StreetAddressFormatter {
  const streets = features.filter(({ category }) => category === 'street');
  const matchCount = streets.filter(({ name }) => ENGLISH_OR_FRENCH_STREET.test(name)).length;
  const isNumberFirst = matchCount > streets.length * MIN_NUMBER_FIRST_SHARE;

  return ({ street, houseNumber }) => {
    if (!street || !houseNumber) return street;
    return isNumberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
  };
}
