import { getDatabaseAdvice } from '../../dev/databaseAdvice.js';
import { prepareDatabase, reserveTemporaryDatabase } from '../../dev/databases.js';

/** Fails the run once, with the remedy, instead of failing every test separately. */
export async function setup(): Promise<void> {
  const database = reserveTemporaryDatabase();
  try {
    await prepareDatabase(database.url);
  } catch (error) {
    throw new Error(getDatabaseAdvice(error), { cause: error });
  }
  await database.drop();
}
