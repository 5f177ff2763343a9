import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BYTECODE_MEGABYTES = 5.5;
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const projectRoot = path.dirname(import.meta.dirname);
const reactNativeRoot = path.dirname(require.resolve('react-native/package.json'));

function findHermesc(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermesc has no binary for ${process.platform}`);
  }
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [reactNativeRoot],
  });
  return path.join(path.dirname(manifestPath), 'hermesc', relativePath);
}

/** Uses the options of the Gradle and Xcode release builds, which leave minification to hermesc. */
function buildBundle(platform: string, bundlePath: string): void {
  const options = [
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync(process.execPath, [path.join(reactNativeRoot, 'cli.js'), 'bundle', ...options], {
    cwd: projectRoot,
    env: {
      TERCET_API_URL: 'https://api.example.com',
      TERCET_PRIVACY_POLICY_URL: 'https://example.com/privacy',
      ...process.env,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findForbiddenSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .map((source) => path.relative(projectRoot, source))
    .filter((source) => FORBIDDEN_DIRECTORIES.some((name) => source.startsWith(name + path.sep)));
}

/** Returns the failures of one platform's release bundle. */
function checkBundle(platform: string, outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  execFileSync(
    findHermesc(),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode`);

  const failures = findForbiddenSources(`${bundlePath}.map`).map(
    (source) => `${platform}: the bundle contains ${source}`,
  );
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    failures.push(`${platform}: the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
  return failures;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tercet-bundles-'));
try {
  const failures = ['android', 'ios'].flatMap((platform) => checkBundle(platform, outputDirectory));
  if (failures.length > 0) {
    console.error(failures.join('\n'));
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
