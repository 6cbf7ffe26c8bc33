import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Platform, StatusBar } from 'react-native';
import { PALETTES } from '../../styles/palettes';
import * as app from '../support/app';
import { device, server } from '../support/device';

const SEARCH = 'Invoice number or customer';

function expectScheme(scheme) {
  const palette = PALETTES[scheme];
  expect(device.rootBackground).toBe(palette.background);
  expect(app.page().props.indicatorStyle).toBe(scheme === 'dark' ? 'white' : 'black');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  // Only Android has a navigation bar; its style names the colour of the buttons.
  expect(device.navigationButtons).toBe(Platform.select({ android: scheme === 'dark' ? 'light' : 'dark' }));
}

async function setSystem(scheme) {
  device.systemScheme = scheme;
  await act(async () => device.reportScheme());
  await app.wait();
}

test.each([
  ['light', 'System', 'unspecified', 'light'],
  ['dark', 'System', 'unspecified', 'dark'],
  ['light', 'Light', 'light', 'light'],
  ['dark', 'Light', 'light', 'light'],
  ['light', 'Dark', 'dark', 'dark'],
  ['dark', 'Dark', 'dark', 'dark'],
])(
  'on a %s phone, %s tells Appearance "%s" and makes all that the system draws %s',
  async (system, choice, told, scheme) => {
    device.systemScheme = system;
    await app.startAs('owner', 'Settings');
    await app.choose(choice);
    await app.openTab('Invoices');

    const { primary, primaryContainer, raised } = PALETTES[scheme];
    expect(device.schemeOverride).toBe(told);
    expectScheme(scheme);
    expect(screen.getByLabelText(SEARCH).props).toMatchObject({
      keyboardAppearance: scheme,
      cursorColor: primary,
      selectionColor: Platform.select({ ios: primary, android: primaryContainer }),
    });
    expect(app.page().props.refreshControl.props).toMatchObject({
      tintColor: primary,
      colors: [primary],
      progressBackgroundColor: raised,
    });
  },
);

test('System follows the phone live, after Dark, and after a change made in the background', async () => {
  await app.startAs('owner', 'Settings');
  await app.choose('Dark');
  await app.choose('System');
  expectScheme('light');
  await setSystem('dark');
  expectScheme('dark');
  await app.goAway(() => (device.systemScheme = 'light'));
  expectScheme('light');
});

test('a choice makes no request or reload, keeps typed text, and outlives logout and restart', async () => {
  await app.startAs('owner', 'Invoices');
  await app.type(SEARCH, 'Layla');
  await app.wait(500);
  await app.openTab('Settings');
  server.calls = [];
  await app.choose('Dark');
  await app.openTab('Invoices');
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('Layla');
  expect([server.calls, device.reloads]).toEqual([[], []]);

  await app.logOut();
  await app.restart();
  expectScheme('dark');
  expect(screen.getByLabelText('Password').props.keyboardAppearance).toBe('dark');
});

test('the splash stays, with nothing drawn under it, until the preferences are read', async () => {
  device.storage.preferences = '{"appearance":"dark"}';
  app.drawApp();
  await app.wait();
  expect([device.splashShown, screen.toJSON()]).toEqual([true, null]);
  await app.finishLaunch();
  expect(device.splashShown).toBe(false);
  expectScheme('dark');
});

test.each(['{"appearance":', 'null', '7', '{"appearance":"sepia","language":["ar"]}'])(
  'the damaged preferences %s fall back to the defaults',
  async (stored) => {
    device.storage.preferences = stored;
    device.systemScheme = 'dark';
    await app.start();
    expectScheme('dark');
    expect(screen.getByLabelText('Email')).toBeVisible();
  },
);

test('preferences stored in format 1 open whole', async () => {
  await app.startAs();
  device.storage.preferences = readFileSync(`${__dirname}/../fixtures/format-1/preferences.json`, 'utf8');
  await app.restart();
  await app.openTab('الإعدادات');
  expect(screen.getAllByRole('radio', { checked: true }).map(app.textOf)).toEqual([
    'داكن',
    'العربية',
    'هذا الأسبوع',
  ]);
});
