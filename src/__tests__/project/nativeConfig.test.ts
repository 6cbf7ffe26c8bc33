import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { PALETTES } from '../../styles/palettes';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

const named = (entries) =>
  Object.fromEntries(entries.map(({ $, _ }) => [$.name ?? $['android:name'], _ ?? $['android:value']]));

test('the appearance is automatic, and the bars start out readable', () => {
  expect(ios.infoPlist).toMatchObject({
    UIUserInterfaceStyle: 'Automatic',
    UIStatusBarStyle: 'UIStatusBarStyleLightContent',
  });
  expect(named(android.strings.resources.string).expo_system_ui_user_interface_style).toBe('automatic');
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(named(theme.item)).toMatchObject({
    'android:enforceNavigationBarContrast': 'false',
    'android:windowLightStatusBar': 'false',
  });
});

test("both splashes are their header's blue", () => {
  const { light, dark } = PALETTES;
  const splashes = [android.colors, android.colorsNight].map(
    ({ resources }) => named(resources.color).splashscreen_background,
  );
  expect(splashes).toEqual([light.header, dark.header]);
  expect(config.plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({
      backgroundColor: light.header,
      dark: expect.objectContaining({ backgroundColor: dark.header }),
    }),
  ]);
});

test("iOS's three icons are opaque and differ, and Android's adaptive and monochrome ones are see-through", () => {
  const corner = (path) => {
    const { width, height, data } = PNG.sync.read(readFileSync(path));
    expect([width, height]).toEqual([1024, 1024]);
    return `#${data.subarray(0, 4).toString('hex').toUpperCase()}`;
  };
  const { light, dark, tinted } = config.ios.icon;
  expect([light, dark, tinted].map(corner)).toEqual([
    `${PALETTES.light.header}FF`,
    `${PALETTES.dark.background}FF`,
    '#000000FF',
  ]);
  const { foregroundImage, monochromeImage, backgroundColor } = config.android.adaptiveIcon;
  expect([corner(foregroundImage), corner(monochromeImage), backgroundColor]).toEqual([
    '#00000000',
    '#00000000',
    PALETTES.light.header,
  ]);
});

test('Android asks only for the network and makes no backup, and neither phone checks for updates', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(Object.keys(named(asked))).toEqual(['android.permission.INTERNET']);
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(named(application['meta-data'])['expo.modules.updates.ENABLED']).toBe('false');
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('iOS knows both languages, and leaves the direction to the app', () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ar']);
  expect(ios.infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
});

test('iOS has the scene manifest without which version 27 stops at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: expect.stringContaining('ExpoAppSceneDelegate') }),
  ]);
});

test('Android wraps text as React Native measures it, so an Arabic label keeps its last word', () => {
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(named(theme.item)['android:useBoundsForWidth']).toBe('false');
});
