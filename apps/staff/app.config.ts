import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const NAME = '手机零售';
const APP_ID = 'org.phoneretail.staff';
const CHROME = '#17181A';
const CAMERA_REASON = '用于扫描商品条码、串码和顾客的付款码。';

/** A shop's own server has a LAN address and no certificate, which Android releases refuse. */
const withPlainHttp: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

const config: ExpoConfig = {
  name: NAME,
  slug: 'phone-retail',
  scheme: 'phoneretail',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: 'zh_CN',
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: '用于连接店内的服务器和小票打印机。',
    },
  },
  android: {
    package: APP_ID,
    // A restored copy would share this till's receipt prefix and unsent queue.
    allowBackup: false,
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
  },
  web: { output: 'single', lang: 'zh-CN', name: NAME, themeColor: CHROME },
  plugins: [
    'expo-router',
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: '用于识别照片中的条码，以及选择小票上的店标。',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default withPlainHttp(config);
