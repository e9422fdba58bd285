// Starts the API, the worker and, unless --server-only is given, Metro with the dev entry.
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

import { runDevCommand, SERVER_DIRECTORY } from './server.mjs';

const isServerOnly = process.argv.includes('--server-only');
const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

runDevCommand(['prepare']);

console.log('\nAPI              http://localhost:8000');
if (networkAddress) console.log(`API from a phone http://${networkAddress}:8000`);
console.log('Back office      http://localhost:8000/admin');
if (!isServerOnly) console.log('Browser preview  http://localhost:8081');
console.log('Ctrl-C stops everything.\n');

const serverCommands = [
  { name: 'api', cwd: SERVER_DIRECTORY, command: 'exec .venv/bin/python -m dev serve' },
  {
    name: 'worker',
    cwd: SERVER_DIRECTORY,
    command:
      'exec .venv/bin/python -m dev run celery --quiet --app carrel.worker worker --beat --concurrency 2',
    env: { INIT_CWD: SERVER_DIRECTORY },
  },
];
const metroCommand = {
  name: 'metro',
  command: 'exec npx expo start dev --dev-client --port 8081',
  // Metro keeps the terminal for its QR code and shortcuts. It needs no Expo account or network.
  raw: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

concurrently(isServerOnly ? serverCommands : [...serverCommands, metroCommand], {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['cyan', 'magenta'],
}).result.catch(() => {
  process.exitCode = 1;
});
