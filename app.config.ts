// Lets this file import the palettes, which are TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';
import { version } from './package.json';
import { LANGUAGES } from './src/i18n/languages';
import { PALETTES } from './src/styles/palettes';

const { light, dark } = PALETTES;
const APP_ID = 'app.storecompanion';

const config: ExpoConfig = {
  name: 'Store Companion',
  slug: 'store-companion',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: light.header,
  primaryColor: light.header,
  icon: './assets/icon.png',
  // expo-updates is here only to reload the app when the layout's direction changes.
  updates: { enabled: false, checkAutomatically: 'NEVER' },
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: light.header,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      // expo-secure-store's biometric library asks for these.
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    // iOS 27 stops an app that has no scene manifest at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Not supportsRTL: on iOS it resets the direction to the phone's language at each launch.
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-status-bar', { style: 'light' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: light.header,
        dark: { image: './assets/splash.png', backgroundColor: dark.header },
      },
    ],
  ],
};

// Android 15 wraps text by its ink while React Native measures its advances, which costs a tight Arabic label its last word.
export default withAndroidStyles(config, (styles) => {
  styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'android:useBoundsForWidth',
    value: 'false',
    targetApi: '35',
  });
  return styles;
});
