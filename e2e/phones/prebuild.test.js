import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import {
  askAutolinking,
  copyProject,
  linkedPackages,
  requireFromExpo,
  runExpo,
} from './project.js';

const { AndroidConfig, IOSConfig } = requireFromExpo('@expo/config-plugins');
const plist = requireFromExpo('@expo/plist').default;

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const SERVER = { SERVER_URL: 'https://crew.example' };
const MAPS_KEY = 'dummy-maps-key';
const FIREBASE_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'dummy' } }),
  'GoogleService-Info.plist': plist.build({ PROJECT_ID: 'dummy' }),
};

const BUILDS = [
  { name: 'with no keys and no server', id: 'app.teamattendance', hasKeys: false, settings: {} },
  {
    name: 'with Firebase, a Maps key and its own id',
    id: 'com.example.crew',
    hasKeys: true,
    settings: { ...SERVER, APP_ID: 'com.example.crew', GOOGLE_MAPS_API_KEY: MAPS_KEY },
  },
];

const prebuild = (cwd, settings) => runExpo('cli', ['prebuild', '--no-install'], { cwd, settings });

const readManifest = async (file) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;

/** What is left once the app's manifest is merged with those of its npm packages. */
async function androidPermissions(appManifest, packages) {
  const files = Object.values(packages).map((folder) =>
    path.join(folder, 'android/src/main/AndroidManifest.xml'),
  );
  const manifests = [
    appManifest,
    ...(await Promise.all(files.filter(fs.existsSync).map(readManifest))),
  ];
  const asked = manifests
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = (entries) =>
    entries.map((entry) => entry['android:name'].replace('android.permission.', ''));
  const removed = names(asked.filter((entry) => entry['tools:node'] === 'remove'));
  return [...new Set(names(asked))].filter((name) => !removed.includes(name)).sort();
}

for (const { name, id, hasKeys, settings } of BUILDS) {
  describe(`a build ${name}`, () => {
    const folder = copyProject(hasKeys ? FIREBASE_FILES : {});
    const read = (file) => fs.readFileSync(path.join(folder, file), 'utf8');
    const linked = {};
    let manifest;
    let application;
    let info;

    before(async () => {
      await prebuild(folder, settings);
      for (const platform of ['android', 'ios'])
        linked[platform] = await linkedPackages(folder, platform);
      manifest = await readManifest(path.join(folder, 'android/app/src/main/AndroidManifest.xml'));
      [application] = manifest.application;
      info = plist.parse(read('ios/TeamAttendance/Info.plist'));
    });

    test('has the Android widget, which stamps each tap with its time', () => {
      const receiver = application.receiver.find(
        ({ $ }) => $['android:name'] === '.widget.PunchWidget',
      );
      assert.equal(receiver.$['android:exported'], 'false');
      assert.deepEqual(
        receiver['intent-filter'][0].action.map(({ $ }) => $['android:name']),
        ['android.appwidget.action.APPWIDGET_UPDATE', `${id}.WIDGET_CLICK`],
      );
      assert.match(
        read('android/app/src/main/res/xml/widgetprovider_punchwidget.xml'),
        /updatePeriodMillis="1800000"/,
      );
      const provider = read(
        `android/app/src/main/java/${id.replaceAll('.', '/')}/widget/PunchWidget.java`,
      );
      assert.ok(provider.startsWith(`package ${id}.widget;`));
      assert.match(provider, /putDouble\("madeAt"/);
    });

    test("shows the Android widget's picture in the list of widgets", () => {
      const resources = 'android/app/src/main/res';
      assert.match(
        read(`${resources}/xml/widgetprovider_punchwidget.xml`),
        /previewImage="@drawable\/punchwidget_preview"/,
      );
      assert.ok(fs.existsSync(path.join(folder, resources, 'drawable/punchwidget_preview.png')));
    });

    test('starts in a scene, as iOS 27 demands', () => {
      const { UISceneConfigurations: scenes } = info.UIApplicationSceneManifest;
      assert.equal(
        scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
        'EXExpoAppSceneDelegate',
      );
      const delegate = read('ios/TeamAttendance/AppDelegate.swift');
      assert.match(delegate, /ExpoReactNativeFactoryProvider/);
      assert.doesNotMatch(delegate, /startReactNative/);
    });

    test("launches with the app's own mark", () => {
      const styles = read('android/app/src/main/res/values/styles.xml');
      assert.match(styles, /"Theme.App.SplashScreen" parent="Theme.SplashScreen"/);
      assert.match(
        read('android/app/src/main/res/values/colors.xml'),
        /splashscreen_background">#0B2253/,
      );
      assert.match(read('ios/TeamAttendance/SplashScreen.storyboard'), /SplashScreenLogo/);
    });

    test('is laid out from left to right in every language', () => {
      assert.equal(info.ExpoLocalization_supportsRTL, false);
      assert.match(
        read('android/app/src/main/res/values/strings.xml'),
        /ExpoLocalization_supportsRTL"[^>]*>false</,
      );
    });

    test('gives the app and its iOS widget a privacy manifest each', () => {
      const project = IOSConfig.XcodeUtils.getPbxproj(folder);
      const files = ['TeamAttendance', 'ExpoWidgetsTarget'].map((target) => {
        const [uuid] = IOSConfig.Target.findNativeTargetByName(project, target);
        const [own, ...others] = project
          .pbxResourcesBuildPhaseObj(uuid)
          .files.filter(({ comment }) => comment === 'PrivacyInfo.xcprivacy in Resources');
        assert.deepEqual(others, []);
        const privacy = plist.parse(read(`ios/${target}/PrivacyInfo.xcprivacy`));
        const [{ NSPrivacyAccessedAPITypeReasons: reasons }] = privacy.NSPrivacyAccessedAPITypes;
        assert.deepEqual(reasons, ['1C8F.1']);
        return project.pbxFileReferenceSection()[project.pbxBuildFileSection()[own.value].fileRef]
          .path;
      });
      assert.deepEqual(files, [
        '"TeamAttendance/PrivacyInfo.xcprivacy"',
        '"PrivacyInfo.xcprivacy"',
      ]);
    });

    test('compiles both widget libraries with their patches, and our own module', async () => {
      const source = (platform, name, file) =>
        fs.readFileSync(path.join(linked[platform][name], file), 'utf8');
      assert.match(
        source(
          'android',
          'react-native-android-widget',
          'android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
        ),
        /getBroadcast\(\s+appContext,\s+nextRequestCode\.getAndIncrement\(\)/,
      );
      assert.match(
        source('ios', 'expo-widgets', 'ios/Widgets/AppIntent.swift'),
        /cancelsReminders/,
      );
      // A precompiled copy would lack the patch.
      const { configuration, modules } = await askAutolinking(folder, 'resolve', 'apple');
      assert.deepEqual(configuration.buildFromSource, ['expo-widgets']);
      assert.match(JSON.stringify(modules), /"podName":"BackgroundTime"/);
    });

    test("raises Android's 6 MB limit on storage", () => {
      assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
    });

    test('has the iOS widget, in an app group with the app', () => {
      assert.match(
        read('ios/ExpoWidgetsTarget/PunchWidget.swift'),
        /"PunchWidget"[^]*\[\.systemMedium\]/,
      );
      assert.ok(read('ios/TeamAttendance.xcodeproj/project.pbxproj').includes(`${id}.widget`));
      assert.match(read('ios/Podfile'), /target "ExpoWidgetsTarget"/);
      for (const target of ['TeamAttendance', 'ExpoWidgetsTarget']) {
        const entitlements = plist.parse(read(`ios/${target}/${target}.entitlements`));
        assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${id}`]);
        assert.equal(
          plist.parse(read(`ios/${target}/Info.plist`)).ExpoWidgetsAppGroupIdentifier,
          `group.${id}`,
        );
      }
    });

    test("links each phone's own widget library only", () => {
      const widgetsOn = (platform) =>
        Object.keys(linked[platform])
          .filter((each) => /widget|@expo\/ui/.test(each))
          .sort();
      assert.deepEqual(widgetsOn('android'), ['react-native-android-widget']);
      assert.deepEqual(widgetsOn('ios'), ['@expo/ui', 'expo-widgets']);
    });

    test('asks for no needless permission', async () => {
      assert.deepEqual(await androidPermissions(manifest, linked.android), ANDROID_PERMISSIONS);
      const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(asked.sort(), IOS_PERMISSIONS);
      // A build step of expo-dev-launcher's removes its own text from releases.
      assert.doesNotMatch(info.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
      assert.deepEqual(info.UIBackgroundModes, ['fetch', 'processing']);
      assert.equal(info.ITSAppUsesNonExemptEncryption, false);
    });

    test('keeps tokens and the outbox out of Android backups and transfers', () => {
      assert.equal(application.$['android:allowBackup'], 'false');
      // Android 12 ignores that for phone-to-phone transfer. These rules leave databases and tokens out.
      assert.equal(
        application.$['android:dataExtractionRules'],
        '@xml/secure_store_data_extraction_rules',
      );
    });

    test('allows plain http only in development, or on iOS within the local network', () => {
      assert.equal(application.$['android:usesCleartextTraffic'], undefined);
      assert.match(
        read('android/app/src/debug/AndroidManifest.xml'),
        /usesCleartextTraffic="true"/,
      );
      assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    });

    test(`${hasKeys ? 'has' : 'leaves out'} Firebase`, () => {
      const traces = [
        ...['android', 'ios'].flatMap((platform) =>
          ['app', 'crashlytics'].map(
            (part) => `@react-native-firebase/${part}` in linked[platform],
          ),
        ),
        read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
        fs.existsSync(path.join(folder, 'android/app/google-services.json')),
        read('ios/TeamAttendance/AppDelegate.swift').includes('FirebaseApp.configure()'),
        JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks'] === 'static',
        read('ios/Podfile.properties.json').includes('RNFBCrashlytics'),
        read('ios/Podfile').includes('$RNFirebaseDisableSPM = true'),
      ];
      assert.deepEqual(
        traces,
        traces.map(() => hasKeys),
      );
    });

    test(`${hasKeys ? 'has' : 'leaves out'} the Maps key`, () => {
      const entry = application['meta-data'].find(
        ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
      );
      const expected = hasKeys ? MAPS_KEY : undefined;
      assert.deepEqual([entry?.$['android:value'], info.GMSApiKey], [expected, expected]);
    });
  });
}

test("Android's Firebase file alone serves Android alone", async () => {
  const folder = copyProject({ 'google-services.json': FIREBASE_FILES['google-services.json'] });
  await prebuild(folder, SERVER);
  assert.ok(fs.existsSync(path.join(folder, 'android/app/google-services.json')));
  assert.ok('@react-native-firebase/app' in (await linkedPackages(folder, 'android')));
  assert.ok(!('@react-native-firebase/app' in (await linkedPackages(folder, 'ios'))));
  assert.doesNotMatch(
    fs.readFileSync(path.join(folder, 'ios/TeamAttendance/AppDelegate.swift'), 'utf8'),
    /Firebase/,
  );
});

test('a build with a mistyped server address is refused', async () => {
  await assert.rejects(
    prebuild(copyProject(), { SERVER_URL: 'crew.example' }),
    /SERVER_URL in mobile/,
  );
});
