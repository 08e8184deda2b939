import { describeError, getErrorCode } from '../src/errors.js';

const START_ADVICE =
  'Start PostgreSQL (Homebrew: brew services start postgresql@<version>; ' +
  'Debian: sudo service postgresql start) or set DATABASE_URL.';

const ADVICE_BY_SQLSTATE: Record<string, string> = {
  // invalid_authorization_specification: Debian's package creates no role for the developer.
  '28000': 'Create your role (sudo -u postgres createuser --createdb "$USER") or set DATABASE_URL.',
  // invalid_password
  '28P01': 'Correct the user and password in DATABASE_URL.',
  // insufficient_privilege
  '42501': 'Grant your role CREATEDB or set DATABASE_URL to a database that it owns.',
};

/** Returns one line with the cause of a database setup failure and its remedy. */
export function getDatabaseAdvice(error: unknown): string {
  const advice = ADVICE_BY_SQLSTATE[getErrorCode(error) ?? ''] ?? START_ADVICE;
  return `PostgreSQL is unavailable (${describeError(error)}). ${advice}`;
}
