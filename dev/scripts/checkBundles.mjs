// Exports the release bundles and fails if one holds dev or test code or exceeds its size limit.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_BUNDLE_BYTES = 5_000_000;
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /(^|\/)(dev|e2e|test)\/|\.test\.tsx?$/;

const frontendDirectory = fileURLToPath(
  new URL('../../frontend', import.meta.url),
);
const outputDirectory = join(frontendDirectory, 'dist');

/** @param {string} path */
function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function exportBundles() {
  const platformFlags = PLATFORMS.flatMap((name) => ['--platform', name]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...platformFlags], {
    cwd: frontendDirectory,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://mainstay.example.com',
      ...process.env,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * @param {string} platform
 * @param {string} bundlePath
 */
function checkBundle(platform, bundlePath) {
  const byteCount = statSync(bundlePath).size;
  /** @type {string[]} */
  const sources = readJson(`${bundlePath}.map`).sources;
  const ownSources = sources.filter(
    (source) => !source.includes('node_modules/'),
  );
  console.log(
    `${platform}: ${byteCount} bytes, ${ownSources.length} app files`,
  );

  const problems = ownSources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(`${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
  return problems;
}

exportBundles();
const { fileMetadata } = readJson(join(outputDirectory, 'metadata.json'));
const problems = PLATFORMS.flatMap((platform) =>
  checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle)),
);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
