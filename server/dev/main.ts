import { runCommand } from '../src/runCommand.js';
import { runServer } from '../src/runServer.js';
import { getDatabaseAdvice } from './databaseAdvice.js';
import { prepareDatabase } from './databases.js';
import { getDevelopmentConfig } from './developmentConfig.js';

await runCommand(async () => {
  const config = getDevelopmentConfig();
  try {
    await prepareDatabase(config.DATABASE_URL);
  } catch (error) {
    // Exit code 0: the app runs without the feedback server.
    console.log(`Feedback server not started: ${getDatabaseAdvice(error)}`);
    return;
  }
  await runServer(config);
});
