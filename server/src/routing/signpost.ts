import type { RouteStep } from '@pacenote/contract';

export interface SignElement {
  text: string;
}

/** Each list is ordered by relevance: an element that later signs repeat comes first. */
export interface ValhallaSign {
  exit_number_elements?: SignElement[];
  /** The numbers and names of the roads that the exit leads onto. */
  exit_branch_elements?: SignElement[];
  exit_toward_elements?: SignElement[];
  /** The name of the junction. */
  exit_name_elements?: SignElement[];
}

type Signpost = Pick<RouteStep, 'exitNumber' | 'roadRefs' | 'towards'>;

/** Matches "N230", "28", "M-30" and "I 95 North", but not "4th Street" or "Pier 4". */
const ROAD_REF = /^(\p{Lu}\p{L}{0,2}[ -]?)?\d+\p{L}?\b/u;

/** A sign shortens "Utrecht-Centrum" to "-Centrum" under another district, and Valhalla reorders it. */
const CONTINUATION_HYPHEN = /^-\s*/;

function getTexts(elements: SignElement[] = []): string[] {
  return elements.map(({ text }) => text.replace(CONTINUATION_HYPHEN, ''));
}

function omitIfEmpty(texts: string[]): string[] | undefined {
  return texts.length > 0 ? [...new Set(texts)] : undefined;
}

export function buildSignpost(sign: ValhallaSign): Signpost {
  const branches = getTexts(sign.exit_branch_elements);
  const streetNames = branches.filter((text) => !ROAD_REF.test(text));
  const destinations = [...getTexts(sign.exit_toward_elements), ...streetNames];
  return {
    exitNumber: sign.exit_number_elements?.[0].text,
    roadRefs: omitIfEmpty(branches.filter((text) => ROAD_REF.test(text))),
    towards: omitIfEmpty(destinations) ?? omitIfEmpty(getTexts(sign.exit_name_elements)),
  };
}
