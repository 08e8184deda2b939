import { parseConfig } from './config.js';
import { runCommand } from './runCommand.js';
import { runServer } from './runServer.js';

await runCommand(() => runServer(parseConfig(process.env)));
