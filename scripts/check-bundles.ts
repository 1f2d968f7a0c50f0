/** Exports the production Hermes bundles and checks their size and their sources. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAXIMUM_BUNDLE_BYTES = 6_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|benchmarks|scripts)\/|\.test\.tsx?$/;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) {
    throw new Error(`${directory} has no Hermes bundle`);
  }
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/src/app-root.tsx')) {
    throw new Error(`the ${platform} source map does not list /src/app-root.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const sizeBytes = statSync(bundlePath).size;
  if (sizeBytes > MAXIMUM_BUNDLE_BYTES) {
    throw new Error(
      `the ${platform} bundle must be at most ${MAXIMUM_BUNDLE_BYTES} bytes, found ${sizeBytes}`,
    );
  }
  console.log(`${platform}: ${sizeBytes} bytes, ${sources.length} modules`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit' },
);
PLATFORMS.forEach(checkBundle);
