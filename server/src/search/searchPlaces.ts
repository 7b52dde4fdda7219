import type { Coordinate, Place } from '@pacenote/contract';

import type { SearchScope } from './findCandidates';
import { removeProximityPhrase, splitAtNear } from './queryText';
import { rankResults } from './rankResults';
import { isExactMatch, type Result } from './scoreCandidate';
import type { SearchIndex } from './searchIndex';
import { searchText } from './searchText';
import { getNameKey, getPhraseKey, splitWords } from './tokenize';
import { isStopWord } from './vocabulary';

interface LocatedText {
  subject: string;
  center: Coordinate;
}

const MAX_LOCATION_WORD_COUNT = 3;

/** Parses "fuel near Lombok". */
function splitNearLocality(index: SearchIndex, text: string): LocatedText | undefined {
  return splitAtNear(text).flatMap(({ subject, location }) => {
    const center = index.findLocality(getNameKey(location));
    return center ? { subject, center } : [];
  })[0];
}

function findPlace(
  scope: SearchScope,
  text: string,
  isAccepted: (result: Result) => boolean,
): Place | undefined {
  return rankResults(searchText(scope, text).filter(isAccepted), scope.center, 1)[0];
}

/** Parses "parking near Central Station". */
function splitNearPlace(scope: SearchScope, text: string): LocatedText | undefined {
  const [parts] = splitAtNear(text);
  const center = parts && findPlace(scope, parts.location, hasEveryWord);
  return center && { subject: parts.subject, center };
}

/** Parses "spar lombok", and "fuel biltstraat" where that street has no fuel station. */
function splitTrailingLocation(scope: SearchScope, text: string): LocatedText | undefined {
  // With a house number, the same street in another town would be wrong.
  if (/\d/.test(text)) return undefined;
  const words = splitWords(text);
  for (let count = Math.min(MAX_LOCATION_WORD_COUNT, words.length - 1); count > 0; count--) {
    const subjectWords = words.slice(0, -count).filter((word) => !isStopWord(word));
    const location = words.slice(-count).join(' ');
    const isKind = scope.index
      .findPhrasesByKeys([getPhraseKey(subjectWords)])
      .some(({ isName }) => isName);
    const center =
      scope.index.findLocality(getNameKey(location)) ??
      (isKind ? findPlace(scope, location, isExactMatch) : undefined);
    if (center) return { subject: subjectWords.join(' '), center };
  }
  return undefined;
}

/** Gives each place its own rank, so that a client does not reorder them by its own position. */
function searchAtTypedLocation(
  index: SearchIndex,
  { subject, center }: LocatedText,
  limit: number,
): Place[] {
  const places = rankResults(searchText({ index, center, limit }, subject), center, limit);
  return places.map((place, matchRank) => ({ ...place, matchRank }));
}

function hasEveryWord({ source }: Result): boolean {
  return source !== 'partialQuery';
}

function searchQuery(index: SearchIndex, query: string, limit: number): Place[] {
  const { subject = query, center } = splitNearLocality(index, query) ?? {};
  const text = removeProximityPhrase(subject);
  const typedLocality = splitNearLocality(index, text);
  if (typedLocality) return searchAtTypedLocation(index, typedLocality, limit);

  const scope = { index, center, limit };
  const results = searchText(scope, text);
  const typedLocation =
    (results.some(isExactMatch) ? undefined : splitNearPlace(scope, text)) ??
    (results.some(hasEveryWord) ? undefined : splitTrailingLocation(scope, text));
  const places = typedLocation ? searchAtTypedLocation(index, typedLocation, limit) : [];
  if (places.length > 0) return places;

  // A client can name a locality of the region that this one replaced.
  const [unknownLocation] = results.length === 0 ? splitAtNear(text).slice(-1) : [];
  if (unknownLocation) results.push(...searchText(scope, unknownLocation.subject));
  return rankResults(results, center, limit);
}

/** Returns up to `limit` places for `query` as a person typed it, best first. */
export function searchPlaces(index: SearchIndex, query: string, limit: number): Place[] {
  return index.runWithCache(() => searchQuery(index, query, limit));
}
