import { UNUSED_PERMISSIONS } from './plugins/unusedPermissions.js';
import { withCrashReports } from './plugins/withCrashReports.js';
import { withoutPush } from './plugins/withoutPush.js';
import { withStorageSize } from './plugins/withStorageSize.js';
import { colors } from './theme.js';

/** Expo passes the first argument. The development project, in another folder, adds the second. */
export default function appConfig(
  { config, projectRoot },
  { identifier = 'com.forewhisker.app', assets = './assets' } = {},
) {
  return {
    name: 'Forewhisker',
    slug: 'forewhisker',
    scheme: 'forewhisker',
    version: config.version,
    platforms: ['ios', 'android'],
    icon: `${assets}/icon.png`,
    userInterfaceStyle: 'light',
    primaryColor: colors.primary,
    backgroundColor: colors.page,
    ios: {
      bundleIdentifier: identifier,
      buildNumber: process.env.BUILD_NUMBER ?? '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: identifier,
      versionCode: Number(process.env.BUILD_NUMBER ?? 1),
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/monochrome-icon.png`,
        backgroundColor: colors.primary,
      },
      allowBackup: false,
      // Edge to edge, "resize" only reports the keyboard's height, and each screen makes room for
      // it. "pan" would slide the header off the screen as well.
      softwareKeyboardLayoutMode: 'resize',
      permissions: [
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        // Not USE_EXACT_ALARM, which Google Play keeps for alarm clocks and calendars.
        'SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    plugins: [
      withoutPush,
      withStorageSize,
      [withCrashReports, { projectRoot }],
      ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: colors.primary }],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Forewhisker uses the camera when you take a photo of your cat or for a vet visit.',
          photosPermission:
            'Forewhisker uses only the photos that you choose for your cat or a vet visit.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: `${assets}/splash-icon.png`, imageWidth: 160, backgroundColor: colors.page },
      ],
    ],
  };
}
