import { runDevCommand } from './server.mjs';

runDevCommand(process.argv.slice(2));
