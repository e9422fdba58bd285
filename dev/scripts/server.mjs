import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../../server/', import.meta.url));

/** Runs `python -m dev` with `args`, and exits with its status if it fails. */
export function runDevCommand(args) {
  if (!existsSync(`${SERVER_DIRECTORY}.venv/bin/carrel`)) {
    console.error("The server's Python packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  const { status } = spawnSync('.venv/bin/python', ['-m', 'dev', ...args], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
