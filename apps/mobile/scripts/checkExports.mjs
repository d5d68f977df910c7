// Exports the production entry for iOS and Android, and fails if a bundle holds a file from dev/ or
// tests/ or exceeds the size limit.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /apps\/mobile\/(dev|tests)\//;
// Hermes's compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles() {
  const platformFlags = PLATFORMS.flatMap(platform => ['--platform', platform]);
  const bytecodeFlags = canCompileBytecode ? [] : ['--no-bytecode'];
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...platformFlags, ...bytecodeFlags, '--source-maps'],
    {
      cwd: APP_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
}

function checkBundle(platform) {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find(name => name.endsWith('.map'))
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const bundleBytes = statSync(mapPath.replace(/\.map$/, '')).size;

  if (!sources.some(source => source.endsWith('apps/mobile/src/App.js'))) {
    throw new Error(`The ${platform} source map does not list apps/mobile/src/App.js`);
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle is ${bundleBytes} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
  console.log(
    `${platform}: ${(bundleBytes / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
