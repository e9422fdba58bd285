// Exports the production entry as Hermes bytecode and checks what each bundle contains.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\/|^(?!.*node_modules).*__tests__/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  assert(bundlePath.endsWith('.hbc'), `${bundlePath} is not Hermes bytecode`);
  assert(sources.includes('/index.ts'), `the ${platform} source map does not list /index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `the ${platform} bundle contains dev or test code`);
  assert(size < MAX_BUNDLE_BYTES, `the ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'carrel-export-'));
try {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://library.example.edu' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
