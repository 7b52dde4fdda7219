import { pathToFileURL } from 'node:url';

import type { Locality } from '@pacenote/contract';
import Database from 'libsql';

import type { Candidate, KindPhrase } from './indexSchema';
import type { CodeRange } from '../geo/zOrder';

/** The keys that a lookup compares with: single terms, whole names or the phrases of kinds. */
export type Dictionary = 'term' | 'name' | 'phrase';

export interface House {
  number: number;
  candidate: Candidate;
}

function selectJsonArray(column: string, source: string): string {
  return `SELECT '[' || ifnull(group_concat(${column}), '') || ']' FROM ${source}`;
}

function selectCandidates(idQuery: string): string {
  return selectJsonArray('candidate_json', `places WHERE id IN (${idQuery})`);
}

function selectZCodes(condition: string): string {
  return `(SELECT rowid AS code FROM spatial_tokens WHERE spatial_tokens MATCH ?1 AND ${condition})`;
}

function selectHouses(condition: string): string {
  return `SELECT * FROM (SELECT * FROM house_numbers WHERE street_key = ?1 AND ${condition} LIMIT ?3)`;
}

/** `{` sorts directly after `z`, the greatest character of a term. */
function matchPrefix(column: string): string {
  return `${column} >= ?1 AND ${column} < ?1 || '{' ORDER BY ${column} LIMIT ?2`;
}

function selectKnownPrefixes(table: string, column: string): string {
  return `SELECT json_group_array(value) FROM json_each(?1) WHERE EXISTS
    (SELECT 1 FROM ${table} WHERE ${column} >= value AND ${column} < value || '{')`;
}

const QUERIES = {
  byExpression: selectCandidates(
    'SELECT rowid FROM place_tokens WHERE place_tokens MATCH ?1 ORDER BY rowid LIMIT ?2',
  ),
  byKeyPrefix: selectCandidates(`SELECT place_id FROM name_keys WHERE ${matchPrefix('key')}`),
  byKeys: selectCandidates(
    `SELECT place_id FROM json_each(?1) CROSS JOIN name_keys ON name_keys.key = value
     ORDER BY place_id LIMIT ?2`,
  ),
  byZCodes: selectCandidates(
    'SELECT place_id FROM json_each(?1) CROSS JOIN z_codes ON z_code = value',
  ),
  zCodesFrom: selectJsonArray('code', selectZCodes('rowid >= ?2 ORDER BY rowid LIMIT ?3')),
  zCodesBefore: selectJsonArray('code', selectZCodes('rowid < ?2 ORDER BY rowid DESC LIMIT ?3')),
  zCodesBetween: selectJsonArray('code', selectZCodes('rowid BETWEEN ?2 AND ?3')),
  housesAround: selectJsonArray(
    `'{"number":' || number || ',"candidate":' || candidate_json || '}'`,
    `(${selectHouses('number < ?2 ORDER BY number DESC')}
      UNION ALL ${selectHouses('number >= ?2 ORDER BY number')}) CROSS JOIN places ON id = place_id`,
  ),
  phrasesByKeys: selectJsonArray(
    'phrase_json',
    `(SELECT DISTINCT phrase_json FROM json_each(?1) CROSS JOIN kind_phrases
      ON kind_phrases.key = value ORDER BY kind_phrases.key)`,
  ),
  phrasesByPrefix: selectJsonArray(
    'phrase_json',
    `(SELECT phrase_json FROM kind_phrases WHERE ${matchPrefix('key')})`,
  ),
  localityByKey: selectJsonArray('locality_json', 'localities WHERE key = ?1'),
  localities: selectJsonArray(
    'locality_json',
    '(SELECT locality_json FROM localities ORDER BY key)',
  ),
  streetTypes: 'SELECT json_group_array(term) FROM street_types',
  completions: `SELECT json_group_array(term)
    FROM (SELECT term FROM terms WHERE ${matchPrefix('term')})`,
  spellings: `SELECT json_group_array(term)
    FROM (SELECT term FROM terms WHERE ${matchPrefix('spelling_key')})`,
  knownTerms: `SELECT json_group_array(DISTINCT term)
    FROM json_each(?1) CROSS JOIN terms ON term = value`,
  termPrefixes: selectKnownPrefixes('terms', 'term'),
  namePrefixes: selectKnownPrefixes('name_keys', 'key'),
  phrasePrefixes: selectKnownPrefixes('kind_phrases', 'key'),
};

/** Read-only lookups in the file that `writeSearchIndex` creates. */
export class SearchIndex {
  /** The words that most often start or end a street name in this region. */
  readonly streetTypes: string[];
  private readonly database: Database.Database;
  private readonly statements: Record<string, Database.Statement>;
  /** The JSON result of each lookup in the running `runWithCache` call. */
  private resultCache?: Map<string, string>;

  constructor(databasePath: string) {
    // libsql ignores its `readonly` option. `immutable` also skips file locks.
    this.database = new Database(`${pathToFileURL(databasePath)}?mode=ro&immutable=1`);
    this.database.exec(`PRAGMA mmap_size = ${2 ** 31}`);
    this.statements = Object.fromEntries(
      Object.entries(QUERIES).map(([name, sql]) => [name, this.database.prepare(sql).raw()]),
    );
    this.streetTypes = this.runQuery('streetTypes', []);
  }

  /**
   * Calls the synchronous `search`, and runs each distinct lookup in it once. The variants of one
   * text repeat most lookups, and one for common terms that rarely co-occur scans their whole lists.
   */
  runWithCache<Value>(search: () => Value): Value {
    this.resultCache = new Map();
    try {
      return search();
    } finally {
      this.resultCache = undefined;
    }
  }

  /** Returns the `limit` most important matches of an FTS5 expression. */
  findByExpression(expression: string, limit: number): Candidate[] {
    return this.runQuery('byExpression', [expression, limit]);
  }

  /** Places whose name key equals `prefix` are within the limit before longer keys are. */
  findByKeyPrefix(prefix: string, limit: number): Candidate[] {
    return this.runQuery('byKeyPrefix', [prefix, limit]);
  }

  findByKeys(keys: string[], limit: number): Candidate[] {
    return this.runQuery('byKeys', [JSON.stringify(keys), limit]);
  }

  findByZCodes(codes: number[]): Candidate[] {
    return this.runQuery('byZCodes', [JSON.stringify(codes)]);
  }

  /** Returns the Z-order codes of the first `limit` matches on each side of `code`. */
  findZCodesAround(
    expression: string,
    code: number,
    limit: number,
  ): Record<'before' | 'after', number[]> {
    const parameters = [expression, BigInt(code), limit];
    return {
      before: this.runQuery('zCodesBefore', parameters),
      after: this.runQuery('zCodesFrom', parameters),
    };
  }

  findZCodesInRange(expression: string, range: CodeRange): number[] {
    // libsql binds a number as a real, and FTS5 seeks only to an integer rowid.
    return this.runQuery('zCodesBetween', [expression, ...range.map(BigInt)]);
  }

  /** Returns the `limit` houses of a street below `number`, and the `limit` from `number` up. */
  findHousesAround(streetKey: string, number: number, limit: number): House[] {
    return this.runQuery('housesAround', [streetKey, number, limit]);
  }

  findPhrasesByKeys(keys: string[]): KindPhrase[] {
    return this.runQuery('phrasesByKeys', [JSON.stringify(keys)]);
  }

  findPhrasesByPrefix(prefix: string, limit: number): KindPhrase[] {
    return this.runQuery('phrasesByPrefix', [prefix, limit]);
  }

  findLocality(nameKey: string): Locality | undefined {
    return this.runQuery<Locality>('localityByKey', [nameKey])[0];
  }

  listLocalities(): Locality[] {
    return this.runQuery('localities', []);
  }

  findTermsByPrefix(prefix: string, limit: number): string[] {
    return this.runQuery('completions', [prefix, limit]);
  }

  findTermsBySpellingPrefix(spellingKeyPrefix: string, limit: number): string[] {
    return this.runQuery('spellings', [spellingKeyPrefix, limit]);
  }

  filterKnownTerms(terms: string[]): string[] {
    return terms.length > 0 ? this.runQuery('knownTerms', [JSON.stringify(terms)]) : [];
  }

  filterKnownPrefixes(dictionary: Dictionary, prefixes: string[]): string[] {
    return this.runQuery(`${dictionary}Prefixes`, [JSON.stringify(prefixes)]);
  }

  close(): void {
    this.database.close();
  }

  /** Every query returns one JSON array, which costs less than libsql's per-row conversion. */
  private runQuery<Row>(
    name: keyof typeof QUERIES,
    parameters: (string | number | bigint)[],
  ): Row[] {
    const cacheKey = [name, ...parameters].join('\n');
    const json =
      this.resultCache?.get(cacheKey) ?? (this.statements[name].get(parameters) as [string])[0];
    this.resultCache?.set(cacheKey, json);
    return JSON.parse(json);
  }
}
