import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { runExpo } from '../support/expo.js';

const ROOT = join(import.meta.dirname, '../..');

const MADE_UP_FIREBASE_FILES = {
  'google-services.json': '{ "project_info": { "project_id": "made-up" }, "client": [] }',
  'GoogleService-Info.plist':
    '<?xml version="1.0"?><plist version="1.0"><dict><key>PROJECT_ID</key><string>made-up</string></dict></plist>',
};

const AUTOLINKING_CALLS = {
  android: ['android/settings.gradle', /expoAutolinking\.rnConfigCommand.*/],
  ios: ['ios/Podfile', /use_native_modules!.*/],
};

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

for (const hasFirebase of [false, true]) {
  describe(`the native projects ${hasFirebase ? 'with' : 'without'} Firebase’s files`, () => {
    const copy = mkdtempSync(join(tmpdir(), 'forewhisker-prebuild-'));
    const cwd = join(copy, 'src');
    const read = (path) => readFileSync(join(cwd, path), 'utf8');
    const manifest = () => read('android/app/src/main/AndroidManifest.xml');
    const infoPlist = () => read('ios/Forewhisker/Info.plist');

    before(async () => {
      const isLocal = /src[\\/](ios|android|google-services\.json|GoogleService-Info\.plist)$/;
      cpSync(join(ROOT, 'src'), cwd, { recursive: true, filter: (path) => !isLocal.test(path) });
      symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
      for (const [name, text] of Object.entries(hasFirebase ? MADE_UP_FIREBASE_FILES : {})) {
        writeFileSync(join(cwd, name), text);
      }
      const env = {
        BUILD_NUMBER: '42',
        GOOGLE_SERVICES_JSON: undefined,
        GOOGLE_SERVICES_PLIST: undefined,
      };
      await runExpo(['prebuild', '--no-install'], { cwd, env });
    });
    after(() => rmSync(copy, { recursive: true, force: true }));

    test('Android declares only the permissions that the app uses', () => {
      const kept = manifest().replace(/<uses-permission[^>]*tools:node="remove"[^>]*>/g, '');
      assert.deepEqual(captures(kept, /<uses-permission android:name="(.+?)"/g).sort(), [
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ]);
      for (const name of ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'c2dm.permission.RECEIVE']) {
        assert.match(manifest(), new RegExp(`${name}" tools:node="remove"`));
      }
    });

    test('Android makes no backup, starts no messaging and has room for a full account', () => {
      assert.match(manifest(), /android:allowBackup="false"/);
      assert.match(manifest(), /"firebase_messaging_auto_init_enabled" android:value="false"/);
      assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d{3}$/m);
    });

    test('iOS explains the camera and photos in its own words, and asks for nothing else', () => {
      assert.deepEqual(captures(infoPlist(), /<key>NS(\w+)UsageDescription/g).sort(), [
        'Camera',
        'PhotoLibrary',
      ]);
      assert.equal(captures(infoPlist(), /<string>(Forewhisker uses .*cat)/g).length, 2);
      assert.doesNotMatch(read('ios/Forewhisker/Forewhisker.entitlements'), /<key>/);
    });

    test('both carry the identifier, scheme, version and build number', () => {
      const { version } = JSON.parse(read('package.json'));
      const gradle = read('android/app/build.gradle');
      assert.deepEqual(
        captures(gradle, /(?:applicationId|versionCode|versionName) ['"]?([\w.]+)/g),
        ['com.forewhisker.app', '42', version],
      );
      assert.deepEqual(
        captures(infoPlist(), /CFBundle\w*Version(?:String)?<\/key>\s*<string>(.+?)</g).slice(-2),
        [version, '42'],
      );
      assert.match(read('ios/Forewhisker.xcodeproj/project.pbxproj'), /com\.forewhisker\.app/);
      assert.match(manifest(), /android:scheme="forewhisker"/);
      assert.match(infoPlist(), /<string>forewhisker<\/string>/);
    });

    test(`Crashlytics is ${hasFirebase ? '' : 'not '}set up`, () => {
      assert.equal(read('android/app/build.gradle').includes('firebase.crashlytics'), hasFirebase);
      assert.equal(
        read('ios/Forewhisker/AppDelegate.swift').includes('FirebaseApp.configure()'),
        hasFirebase,
      );
    });

    // Runs the autolinking command with the arguments that Gradle or CocoaPods would give it.
    for (const [platform, [buildFile, call]] of Object.entries(AUTOLINKING_CALLS)) {
      test(`${platform} links ${hasFirebase ? 'both' : 'neither'} of Firebase’s modules`, () => {
        const added = captures(read(buildFile).match(call)[0], /'(.+?)'/g);
        const command = ['--eval', "require('expo/bin/autolinking')", 'expo-modules-autolinking'];
        const args = [
          ...command,
          'react-native-config',
          '--json',
          '--platform',
          platform,
          ...added,
        ];
        const linked = Object.keys(
          JSON.parse(execFileSync(process.execPath, args, { cwd })).dependencies,
        );

        assert.ok(linked.includes('react-native-svg'));
        assert.equal(
          linked.filter((name) => name.includes('firebase')).length,
          hasFirebase ? 2 : 0,
        );
      });
    }
  });
}
