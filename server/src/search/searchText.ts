import { estimateHouses } from './estimateHouses';
import type { SearchScope } from './findCandidates';
import { normalizeNumbers } from './numberWords';
import { addTypoExpansions, parseQuery, type Query } from './parseQuery';
import {
  listAddressPrefixes,
  listTrimmedAddresses,
  listVariantsWithoutUnit,
  removeCountry,
  removePostcode,
} from './queryText';
import { isExactMatch, type Result } from './scoreCandidate';
import { searchJunctions, searchUnseparatedJunctions } from './searchJunctions';
import { searchKinds, searchMistypedKind } from './searchKinds';
import {
  searchAllWords,
  searchMistypedName,
  searchWithoutNumber,
  searchWithoutWord,
} from './searchNames';

type VariantSearcher = (text: string) => Result[];

// These bound the work for a text whose commas, numbers and units multiply its variants.
const MAX_FUZZY_VARIANT_COUNT = 6;
const MAX_UNIT_VARIANT_COUNT = 12;
const MAX_TRIMMED_VARIANT_COUNT = 8;
/** A text with this many matches as typed is not searched for typos. */
const SUFFICIENT_MATCH_COUNT = 10;
const MIN_STREET_COVERAGE = 0.65;
const MIN_WHOLE_NAME_QUALITY = 0.9;

function isWholeNameMatch({ match }: Result): boolean {
  return match.nameCoverage === 1 && match.queryQuality >= MIN_WHOLE_NAME_QUALITY;
}

function isStreetOrHouse({ candidate: { place }, match }: Result): boolean {
  const hasCategory = place.category === 'street' || place.category === 'address';
  return hasCategory && match.nameCoverage >= MIN_STREET_COVERAGE;
}

/** Returns the estimated houses for a number that is not mapped, and the matches without it. */
function searchUnmappedNumber(
  scope: SearchScope,
  query: Query,
  mappedResults: Result[],
): Record<'houses' | 'partialResults', Result[]> {
  const partialResults = searchWithoutNumber(scope, query);
  const getLabel = ({ candidate: { place } }: Result): string =>
    `${place.name}|${place.address}`.toLowerCase();
  const mappedLabels = new Set([...mappedResults, ...partialResults].map(getLabel));
  const houses = estimateHouses(scope.index, query, partialResults).filter(
    (house) => !house.candidate.place.isApproximate || !mappedLabels.has(getLabel(house)),
  );
  return { houses, partialResults };
}

function searchNamesAndKinds(scope: SearchScope, query: Query): Result[] {
  const nameResults = searchAllWords(scope, query);
  // The related words of a kind include brands, but "shell" does not ask for every fuel station.
  const isChain = nameResults.filter(isExactMatch).length > 1;
  const kindResults = searchKinds(scope, query).filter(
    ({ source }) => !isChain || source !== 'relatedKind',
  );
  return [...nameResults, ...kindResults];
}

/** Each fallback pass runs only when the stricter passes return too few results. */
function searchWithFallbacks(scope: SearchScope, text: string): Result[] {
  const query = parseQuery(scope.index, text);
  if (query.tokens.length === 0) return [];

  const results = searchNamesAndKinds(scope, query);
  if (results.some(isExactMatch)) return results;

  const hasManyNames =
    results.filter(({ match }) => match.nameCoverage > 0).length >= SUFFICIENT_MATCH_COUNT;
  // "12 street" has many matches and names no street, unlike "main street 100" for 1001 to 1020.
  const canNameStreet = !hasManyNames || results.some(({ match }) => match.nameCoverage === 1);
  const numberSearch =
    /\d/.test(query.key) && canNameStreet ? searchUnmappedNumber(scope, query, results) : undefined;
  results.push(...searchJunctions(scope, text), ...(numberSearch?.houses ?? []));
  if (results.some(isWholeNameMatch) || hasManyNames) return results;

  const mistypedNames = searchMistypedName(scope, query);
  if (results.length > 0) return [...results, ...mistypedNames];

  const typoResults = [
    ...mistypedNames,
    ...searchNamesAndKinds(scope, addTypoExpansions(scope.index, query)),
    ...searchMistypedKind(scope, query),
  ];
  if (typoResults.length > 0) return typoResults;
  return [
    ...searchUnseparatedJunctions(scope, query),
    ...(numberSearch?.partialResults ?? searchWithoutNumber(scope, query)),
    ...searchWithoutWord(scope, query),
  ];
}

/** Finds the house, or else the street, that `text` names without a typo. */
function searchStreetAddress(scope: SearchScope, text: string): Result[] {
  const query = parseQuery(scope.index, text);
  const results = searchAllWords(scope, query).filter(isStreetOrHouse);
  if (results.some(isExactMatch)) return results.filter(isExactMatch);
  const { houses, partialResults } = searchUnmappedNumber(scope, query, results);
  return [...results, ...(houses.length > 0 ? houses : partialResults.filter(isStreetOrHouse))];
}

function limitCalls(maxCallCount: number, searchVariant: VariantSearcher): VariantSearcher {
  let callCount = 0;
  return (text) => (++callCount > maxCallCount ? [] : searchVariant(text));
}

/** A postal address has parts that the index often lacks: a postcode, a state, a country. */
function searchPostalAddress(searchVariant: VariantSearcher, address: string): Result[] {
  for (const text of listAddressPrefixes(removeCountry(address))) {
    const results = searchVariant(text);
    const textWithoutPostcode = removePostcode(text);
    if (textWithoutPostcode !== text && !results.some(isExactMatch)) {
      results.push(...searchVariant(textWithoutPostcode));
    }
    if (results.length > 0) return results;
  }
  return [];
}

/** The index has each numbered street under its mapped name and under that name in digits. */
function searchNumberForms(searchVariant: VariantSearcher, text: string): Result[] {
  const results = searchPostalAddress(searchVariant, text);
  const textInDigits = normalizeNumbers(text);
  // A lone number would match every house.
  if (textInDigits === text || !/\p{L}/u.test(textInDigits)) return results;
  const digitResults = searchPostalAddress(searchVariant, textInDigits).filter(
    ({ candidate: { place }, match }) => place.category === 'street' || match.nameCoverage === 1,
  );
  return [...results, ...digitResults];
}

/** Finds the house in "Acme Ltd 10 Fleet Street" and "10 Fleet Street London England UK". */
function searchTrimmedAddress(scope: SearchScope, text: string): Result[] {
  const searchVariant = limitCalls(MAX_TRIMMED_VARIANT_COUNT, (variant) =>
    searchStreetAddress(scope, variant).filter(isExactMatch),
  );
  for (const address of listTrimmedAddresses(text)) {
    const results = searchNumberForms(searchVariant, address);
    if (results.length > 0) return results;
  }
  return [];
}

/** Returns the places that match `text`, unordered and with duplicates. */
export function searchText(scope: SearchScope, text: string): Result[] {
  const searchVariant = limitCalls(MAX_FUZZY_VARIANT_COUNT, (variant) =>
    searchWithFallbacks(scope, variant),
  );
  const results = searchNumberForms(searchVariant, text);

  const searchUnitVariant = limitCalls(MAX_UNIT_VARIANT_COUNT, (variant) =>
    searchStreetAddress(scope, variant),
  );
  for (const variant of listVariantsWithoutUnit(text)) {
    if (results.some(isWholeNameMatch)) break;
    const addresses = searchNumberForms(searchUnitVariant, variant);
    if (addresses.some(isWholeNameMatch)) return addresses;
    results.push(...addresses);
  }
  return results.length > 0 ? results : searchTrimmedAddress(scope, text);
}
