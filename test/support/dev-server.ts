import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { LIBRARY_TIME_ZONE } from './library-time';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const READY_LINE = /^Listening on (http:\S+)/;

/**
 * Starts the real API with the dev routes, on a free port and a new database, and returns its URL.
 * When this process ends, the server's stdin closes; it then drops the database and exits.
 */
export async function startDevServer(): Promise<string> {
  const databaseName = `carrel_test_${randomBytes(6).toString('hex')}`;
  const server = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev', 'serve', '--database', databaseName, '--port', '0', '--test'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, LIBRARY_TIME_ZONE },
    },
  );
  // An inherited stderr would keep Jest waiting for the worker until the server has exited too.
  server.stderr.on('data', (chunk) => process.stderr.write(chunk));
  await once(server, 'spawn').catch((cause) => {
    throw new Error('server/.venv is missing; run `poetry -C server install`', { cause });
  });

  for await (const line of createInterface({ input: server.stdout })) {
    const url = READY_LINE.exec(line)?.[1];
    if (!url) continue;
    server.stdout.resume();
    server.unref();
    for (const stream of server.stdio) (stream as Socket).unref();
    return url;
  }
  throw new Error(`The dev server for database ${databaseName} exited; its error is printed above`);
}
