/** Each abbreviation with the words that it stands for. Prefix matching covers the rest. */
const ABBREVIATIONS: Record<string, string[]> = {
  // English
  st: ['street', 'saint', 'sankt', 'strasse', 'santo'],
  rd: ['road'],
  av: ['avenue', 'avenida'],
  ave: ['avenue'],
  blvd: ['boulevard'],
  ln: ['lane'],
  dr: ['drive', 'doctor', 'doktor', 'doutor', 'docteur'],
  ct: ['court'],
  cl: ['close', 'calle'],
  pl: ['place', 'platz', 'plaza', 'ploshchad'],
  sq: ['square'],
  gdns: ['gardens'],
  gt: ['great'],
  hwy: ['highway'],
  pkwy: ['parkway'],
  mt: ['mount', 'mont'],
  ft: ['fort'],
  stn: ['station'],
  ctr: ['centre', 'center'],
  center: ['centre'],
  n: ['north'],
  e: ['east'],
  s: ['south', 'sao', 'san', 'santo'],
  w: ['west'],
  // German
  str: ['strasse', 'street', 'straat'],
  bhf: ['bahnhof'],
  hbf: ['hauptbahnhof'],
  // French, Italian, Portuguese, Spanish
  bd: ['boulevard'],
  ch: ['chemin'],
  rte: ['route'],
  ste: ['sainte'],
  r: ['rua', 'rue'],
  c: ['calle', 'carrer'],
  d: ['dom', 'dona'],
  avda: ['avenida'],
  lg: ['largo'],
  pc: ['praca'],
  pca: ['praca'],
  pza: ['plaza', 'piazza'],
  sta: ['santa'],
  sto: ['santo'],
  tv: ['travessa'],
  // Russian, transliterated
  ul: ['ulitsa', 'ulica'],
  pr: ['prospekt', 'proezd', 'praca'],
  per: ['pereulok'],
  nab: ['naberezhnaya'],
  sh: ['shosse'],
};

const SYNONYMS = new Map(Object.entries(ABBREVIATIONS));
for (const [abbreviation, words] of Object.entries(ABBREVIATIONS)) {
  // A one-letter term in a name is an initial or an elision more often than an abbreviation.
  if (abbreviation.length === 1) continue;
  for (const word of words) SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), abbreviation]);
}

/** Returns the expansions of an abbreviation, or the abbreviations of a word. */
export function getSynonyms(term: string): string[] {
  return SYNONYMS.get(term) ?? [];
}

const STOP_WORDS = new Set(
  'the and of in at near und der die das am im de du des la le les et da do dos di del el'.split(
    ' ',
  ),
);

/** People add, omit and confuse these words, so a result does not have to contain them. */
export function isStopWord(term: string): boolean {
  return STOP_WORDS.has(term);
}
