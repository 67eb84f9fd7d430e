// Builds the release bundles and fails when one is too large or contains development code.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { isBuiltin } from 'node:module';

import type { Metafile } from 'esbuild';

import functionsPackage from '../functions/package.json';

import { EXPO_ENVIRONMENT } from './expoCli';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'build/bundle';
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 10;
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function assertReleaseModules(bundleName: string, sourcePaths: string[]): void {
  const paths = sourcePaths.map(path => path.replace(process.cwd(), '').replace(/^\//, ''));
  if (!paths.some(path => path.startsWith('src/'))) {
    throw new Error(`Bundle ${bundleName} lists no module of src/; the first path is ${paths[0]}`);
  }
  const developmentPaths = paths.filter(path => /^(dev|test|e2e|bench)\//.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`Bundle ${bundleName} contains ${developmentPaths.join(', ')}`);
  }
}

function bundleApp(platform: 'android' | 'ios'): void {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  runCommand(
    `expo export:embed --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${outputPath}.js --sourcemap-output ${outputPath}.map`,
    EXPO_ENVIRONMENT,
  );
  assertReleaseModules(platform, readJson<{ sources: string[] }>(`${outputPath}.map`).sources);

  runCommand(
    `${HERMESC_PATH} -emit-binary -O -w -output-source-map -out ${outputPath}.hbc ${outputPath}.js`,
  );
  const sizeMb = statSync(`${outputPath}.hbc`).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(
      `Bundle ${platform} must be at most ${MAX_BYTECODE_MB} MB, but is ${sizeMb} MB`,
    );
  }
}

function bundleFunctions(): void {
  const metafilePath = `${OUTPUT_DIRECTORY}/functions.meta.json`;
  runCommand(`npm run --silent functions:build -- --metafile=${metafilePath}`);
  const { inputs, outputs } = readJson<Metafile>(metafilePath);
  assertReleaseModules('functions', Object.keys(inputs));

  const packageNames = Object.keys(functionsPackage.dependencies);
  const undeclaredImports = Object.values(outputs)
    .flatMap(output => output.imports.map(({ path }) => path))
    .filter(
      path => !isBuiltin(path) && !packageNames.some(name => `${path}/`.startsWith(`${name}/`)),
    );
  if (undeclaredImports.length > 0) {
    throw new Error(`functions/package.json does not declare ${undeclaredImports.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
bundleFunctions();
bundleApp('android');
bundleApp('ios');
