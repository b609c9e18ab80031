// Builds the production app and functions, and fails if either contains development code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const NON_PRODUCTION_PATH_PATTERN = /^\/?(dev|tests|benchmarks)\/|^\/?(src|functions)\/.*__tests__/;

function runCommand(command: string): void {
  execSync(command, { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });
}

function findFile(pattern: string): string {
  const [path] = globSync(pattern);
  assert(path, `No file matches ${pattern}`);
  return path;
}

function checkSources(sourceMapPattern: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(findFile(sourceMapPattern), 'utf8'));
  const paths = sources.map((source) => source.replace(/^(\.\.\/)+/, ''));
  assert(
    paths.some((path) => /^\/?src\/domain\//.test(path)),
    `Paths in ${sourceMapPattern} must be relative to the repository root`,
  );
  assert.deepEqual(
    paths.filter((path) => NON_PRODUCTION_PATH_PATTERN.test(path)),
    [],
  );
  console.log(`${sourceMapPattern}: ${paths.length} modules, none from dev/, tests/ or benchmarks/`);
}

runCommand('npx expo export --platform android --platform ios --source-maps --output-dir dist/app');
runCommand('npm run build:functions -- --sourcemap --outdir=dist/functions');
['dist/app/**/android/*.map', 'dist/app/**/ios/*.map', 'dist/functions/*.map'].forEach(checkSources);
