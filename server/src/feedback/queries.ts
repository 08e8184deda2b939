import { desc } from 'drizzle-orm';

import type { Database } from '../database/connection.js';
import { feedbackTable, type Feedback } from '../database/schema.js';

export async function insertFeedback(database: Database, text: string): Promise<void> {
  await database.insert(feedbackTable).values({ text });
}

/** Returns at most `limit` rows, newest first. */
export async function listRecentFeedback(database: Database, limit: number): Promise<Feedback[]> {
  return database.select().from(feedbackTable).orderBy(desc(feedbackTable.id)).limit(limit);
}

/** Rejects when the database is unreachable or has not been migrated. */
export async function checkFeedbackTable(database: Database): Promise<void> {
  await database.select().from(feedbackTable).limit(0);
}
