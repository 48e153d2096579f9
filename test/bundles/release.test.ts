import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { TEST_PASSWORD } from '@/dev/demo/people';
import { PROJECT_ID } from '@/dev/ports';
import { QUIET, ROOT } from '@/dev/run/environment';

const OUTPUT_DIRECTORY = path.join(ROOT, 'dist/release');

async function runCommand(program: string, args: string[]) {
  const env = { ...process.env, ...QUIET, NODE_ENV: 'production', GCLOUD_PROJECT: 'demo-release' };
  return (await promisify(execFile)(program, args, { cwd: ROOT, env })).stdout;
}

/** Reads the one bundle in `directory`, and the paths of its sources outside node_modules. */
function readBundle(directory: string) {
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const sourcePaths = JSON.parse(readFileSync(mapPath, 'utf8'))
    .sources.filter((source) => !source.includes('node_modules'))
    .map((source) => source.replace(ROOT, '').replace(/^[./]+/, ''));
  return { sourcePaths, code: readFileSync(mapPath.replace(/\.map$/, ''), 'utf8') };
}

beforeAll(async () => {
  await runCommand('npm', ['run', 'build:functions']);
  const exportArgs = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  await runCommand('npx', ['expo', 'export', ...exportArgs]);
});

describe.each([
  ['iOS', path.join(OUTPUT_DIRECTORY, '_expo/static/js/ios')],
  ['Android', path.join(OUTPUT_DIRECTORY, '_expo/static/js/android')],
  ['functions', path.join(ROOT, 'functions/dist')],
])('the %s release bundle', (_name, directory) => {
  test('includes the shared command logic', () => {
    expect(readBundle(directory).sourcePaths).toContain('core/ledger/decide.ts');
  });

  test('includes no file from dev/ or test/', () => {
    const { sourcePaths } = readBundle(directory);
    expect(sourcePaths.filter((source) => /^(dev|test)\/|\.test\./.test(source))).toEqual([]);
  });

  test('includes neither the test password nor the demo project id', () => {
    const { code } = readBundle(directory);
    expect([TEST_PASSWORD, PROJECT_ID].filter((value) => code.includes(value))).toEqual([]);
  });
});

test('every release function is deployed in the EU region', async () => {
  const script = `
    const { quotino } = require('./functions/dist');
    console.log(JSON.stringify(Object.values(quotino).flatMap((definition) => definition.__endpoint.region)));`;
  const regions = JSON.parse(await runCommand(process.execPath, ['--eval', script]));
  expect(new Set(regions)).toEqual(new Set(['europe-west1']));
});

describe('the native configuration', () => {
  let nativeConfig;

  beforeAll(async () => {
    const output = await runCommand('npx', ['expo', 'config', '--type', 'introspect', '--json']);
    nativeConfig = JSON.parse(output)._internal.modResults;
  });

  test('requests only the Android permissions that the app uses', () => {
    const permissions = nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  });

  test('requests only the iOS permissions that the app uses', () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("raises Android's AsyncStorage size limit", () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
    );
  });
});
