import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, stat, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APP = fileURLToPath(new URL('..', import.meta.url));
const BUILD_TIMEOUT_MS = 600_000;
// Hermes's compiler is not published for Linux on Arm.
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const run = promisify(execFile);
const expo = (cwd: string, ...args: string[]) =>
  run(process.execPath, [join(APP, 'scripts/expo.mjs'), ...args], {
    cwd,
    env: { ...process.env, CI: '1', NODE_ENV: 'production' },
  });

let scratch: string;
beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'phone-build-'));
});
afterAll(() => rm(scratch, { recursive: true, force: true }));

test('the Android and iOS bundles compile', { timeout: BUILD_TIMEOUT_MS }, async () => {
  const output = join(scratch, 'export');
  await run('npm', ['run', 'i18n:compile'], { cwd: APP });
  await expo(
    APP,
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--output-dir',
    output,
    ...BYTECODE_FLAGS,
  );

  const { fileMetadata } = JSON.parse(await readFile(join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    const { size } = await stat(join(output, fileMetadata[platform].bundle));
    expect(size).toBeGreaterThan(1_000_000);
  }
});

describe('the generated native projects', () => {
  let manifest: string;
  let infoPlist: string;
  let buildProperties: string[];

  beforeAll(async () => {
    // Prebuild rewrites package.json, so it works on a copy.
    const copy = join(scratch, 'app');
    await mkdir(copy);
    for (const file of ['package.json', 'app.config.ts'])
      await cp(join(APP, file), join(copy, file));
    await symlink(join(APP, '../../node_modules'), join(copy, 'node_modules'), 'junction');
    await expo(copy, 'prebuild', '--no-install');

    manifest = await readFile(join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
    const iosFiles = await readdir(join(copy, 'ios'), { recursive: true });
    const plistPath = iosFiles.find((file) => file.endsWith('Info.plist'))!;
    infoPlist = (await readFile(join(copy, 'ios', plistPath), 'utf8')).replace(/>\s+</g, '><');
    buildProperties = await Promise.all(
      ['android/gradle.properties', 'ios/Podfile.properties.json'].map((file) =>
        readFile(join(copy, file), 'utf8'),
      ),
    );
  }, BUILD_TIMEOUT_MS);

  test('both build SQLite with SQLCipher, without which its key would be ignored', () => {
    for (const text of buildProperties) expect(text).toMatch(/useSQLCipher\W+true/);
  });

  test('Android may use the camera and plain http, but not the microphone', () => {
    expect(manifest).toContain('android.permission.CAMERA');
    expect(manifest).toContain('android:usesCleartextTraffic="true"');
    expect(manifest).toContain('android:scheme="phoneretail"');
    expect(manifest).toMatch(/RECORD_AUDIO" tools:node="remove"/);
  });

  test('iOS explains the camera and the local network, and asks for no microphone', () => {
    expect(infoPlist).toContain('<key>CFBundleDisplayName</key><string>手机零售</string>');
    expect(infoPlist).toMatch(/NSCameraUsageDescription<\/key><string>用于/);
    expect(infoPlist).toMatch(/NSLocalNetworkUsageDescription<\/key><string>用于/);
    expect(infoPlist).toContain('<key>NSAllowsLocalNetworking</key><true/>');
    expect(infoPlist).toContain('<string>phoneretail</string>');
    expect(infoPlist).not.toContain('NSMicrophoneUsageDescription');
  });
});
