import { parseConfig } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  await applyMigrations(parseConfig(process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
});
