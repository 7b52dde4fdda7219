/** SQLite's messages for a file whose header, pages or `user_version` contradict its contents. */
const DAMAGE_MESSAGE_PATTERN =
  /malformed|not a database|unsupported file format|readonly database|already exists|duplicate column|no such table/;

export class DatabaseDamagedError extends Error {}

export class DatabaseTooNewError extends Error {}

/** Classifies an error from opening and migrating the database. */
export function classifyOpenError(error: unknown): unknown {
  return DAMAGE_MESSAGE_PATTERN.test(String(error))
    ? new DatabaseDamagedError(`Database file is damaged: ${String(error)}`)
    : error;
}
