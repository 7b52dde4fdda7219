import { pathToFileURL } from 'node:url';

import Database from 'libsql';

import type { Candidate } from './indexSchema';

function selectCandidates(idQuery: string): string {
  return `SELECT '[' || ifnull(group_concat(candidate_json), '') || ']'
    FROM places WHERE id IN (${idQuery})`;
}

/** `{` sorts directly after `z`, the greatest character of a term. */
function matchPrefix(column: string): string {
  return `${column} >= ?1 AND ${column} < ?1 || '{' ORDER BY ${column} LIMIT ?2`;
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
  completions: `SELECT json_group_array(term)
    FROM (SELECT term FROM terms WHERE ${matchPrefix('term')})`,
  spellings: `SELECT json_group_array(term)
    FROM (SELECT term FROM terms WHERE ${matchPrefix('spelling_key')})`,
  knownTerms: `SELECT json_group_array(DISTINCT term)
    FROM json_each(?1) CROSS JOIN terms ON term = value`,
  knownPrefixes: `SELECT json_group_array(DISTINCT value) FROM json_each(?1)
    WHERE EXISTS (SELECT 1 FROM terms WHERE term >= value AND term < value || '{')`,
};

/** Read-only lookups in the file that `writeSearchIndex` creates. */
export class SearchIndex {
  private readonly database: Database.Database;
  private readonly statements: Record<string, Database.Statement>;

  constructor(databasePath: string) {
    // libsql ignores its `readonly` option. `immutable` also skips file locks.
    this.database = new Database(`${pathToFileURL(databasePath)}?mode=ro&immutable=1`);
    this.database.exec(`PRAGMA mmap_size = ${2 ** 31}`);
    this.statements = Object.fromEntries(
      Object.entries(QUERIES).map(([name, sql]) => [name, this.database.prepare(sql).raw()]),
    );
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

  findTermsByPrefix(prefix: string, limit: number): string[] {
    return this.runQuery('completions', [prefix, limit]);
  }

  findTermsBySpellingPrefix(spellingKeyPrefix: string, limit: number): string[] {
    return this.runQuery('spellings', [spellingKeyPrefix, limit]);
  }

  filterKnownTerms(terms: string[]): string[] {
    return this.runQuery('knownTerms', [JSON.stringify(terms)]);
  }

  filterKnownPrefixes(prefixes: string[]): string[] {
    return this.runQuery('knownPrefixes', [JSON.stringify(prefixes)]);
  }

  close(): void {
    this.database.close();
  }

  /** Every query returns one JSON array, which costs less than libsql's per-row conversion. */
  private runQuery<Row>(name: keyof typeof QUERIES, parameters: (string | number)[]): Row[] {
    const [json] = this.statements[name].get(parameters) as [string];
    return JSON.parse(json);
  }
}
