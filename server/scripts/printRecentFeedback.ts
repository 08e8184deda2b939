import { parseArgs } from 'node:util';

import { getDatabaseName } from '../dev/databases.js';
import { getDevelopmentConfig } from '../dev/developmentConfig.js';
import { withDatabase } from '../src/database/connection.js';
import { listRecentFeedback } from '../src/feedback/queries.js';
import { runCommand } from '../src/runCommand.js';
import { formatFeedback } from './formatFeedback.js';

function parseLimit(): number {
  const { values } = parseArgs({ options: { limit: { type: 'string', default: '20' } } });
  const limit = Number(values.limit);
  if (!Number.isSafeInteger(limit) || limit < 1) {
    throw new Error(`--limit must be a positive integer, received "${values.limit}"`);
  }
  return limit;
}

await runCommand(async () => {
  const limit = parseLimit();
  const databaseUrl = getDevelopmentConfig().DATABASE_URL;
  const rows = await withDatabase(databaseUrl, database => listRecentFeedback(database, limit));
  const name = getDatabaseName(databaseUrl);
  const heading =
    rows.length > 0 ? `Feedback in ${name}, newest first:` : `No feedback in ${name}.`;
  console.log([heading, ...rows.map(formatFeedback)].join('\n\n'));
});
