// Checks all of a phone build that can be checked without its platform's tools.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, globSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUT = 'build/phone';
const PROJECT = path.join(OUT, 'project');
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_STORE: '' };
const run = (command: string, cwd = '.', more = {}): string =>
  execSync(command, { cwd, env: { ...env, ...more }, encoding: 'utf8', maxBuffer: 1e8 });

function check(name: string, test: () => void): void {
  test();
  console.log(`ok ${name}`);
}

rmSync(OUT, { recursive: true, force: true });

for (const [platform, modules] of [
  ['ios', ['StoreBillingModule']],
  ['android', ['StoreBillingModule', 'RefreshRateModule']],
] as const) {
  check(`autolinking finds each local module on ${platform}`, () => {
    const found = run(
      `expo-modules-autolinking resolve --json --platform ${platform === 'ios' ? 'apple' : platform}`,
    );
    for (const name of modules) assert.ok(found.includes(name), name);
    const { dependencies } = JSON.parse(
      run(`expo-modules-autolinking react-native-config --json --platform ${platform}`),
    );
    assert.ok(dependencies['engine-kernel'].platforms[platform]);
    assert.ok(!dependencies['@react-native-firebase/app']?.platforms[platform]);
  });
}

check("codegen reads the kernel's specification", () => {
  run(
    `node node_modules/react-native/scripts/generate-codegen-artifacts.js -p modules/engine-kernel -t ios -s library -o ${path.resolve(OUT, 'codegen')}`,
  );
  assert.ok(
    globSync(`${OUT}/codegen/**/*.h`).some((file) => readFileSync(file, 'utf8').includes('readSnapshot')),
  );
});

check(
  'prebuild makes both projects, with Crashlytics started, time slips kept, and no recording or background sound',
  () => {
    mkdirSync(PROJECT, { recursive: true });
    for (const file of ['app.config.ts', 'package.json', 'assets', 'plugins'])
      cpSync(file, path.join(PROJECT, file), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(PROJECT, 'node_modules'));
    writeFileSync(path.join(PROJECT, 'services.json'), '{}');
    writeFileSync(path.join(PROJECT, 'services.plist'), '<plist version="1.0"><dict/></plist>');
    run('expo prebuild --no-install', PROJECT, {
      EXPO_PUBLIC_CRASHLYTICS: 'on',
      GOOGLE_SERVICES_JSON: 'services.json',
      GOOGLE_SERVICES_PLIST: 'services.plist',
    });
    const read = (pattern: string): string => readFileSync(globSync(`${PROJECT}/${pattern}`)[0], 'utf8');
    assert.match(read('ios/*/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
    assert.doesNotMatch(read('ios/*/Info.plist'), /UIBackgroundModes/);
    assert.match(read('ios/*/Info.plist'), /NSMicrophoneUsageDescription/);
    assert.match(read('ios/*/Info.plist'), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
    assert.match(manifest, /allowBackup="true"/);
    assert.doesNotMatch(manifest, /fullBackupContent|dataExtractionRules/);
    assert.match(read('android/app/build.gradle'), /crashlytics/);
  },
);

check('both bundles export, without the stand-in store', () => {
  run(`expo export --clear --platform ios --platform android --no-bytecode --output-dir ${OUT}/bundles`);
  const bundles = globSync(`${OUT}/bundles/**/*.js`).map((file) => readFileSync(file, 'utf8'));
  assert.equal(bundles.filter((bundle) => bundle.includes('StoreBilling')).length, 2);
  assert.ok(bundles.every((bundle) => !bundle.includes('stand-in-store-account')));
});
rmSync(PROJECT, { recursive: true });
