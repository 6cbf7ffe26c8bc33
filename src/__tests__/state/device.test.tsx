import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import * as app from '../support/app';
import { device, server } from '../support/device';

const OFFLINE = 'No internet connection';
const signedIn = () => screen.queryByRole('button', { name: 'Sign in' }) === null && app.tiles()[0] === '3';

function reinstall() {
  device.storage = {};
  return app.restart();
}

test('a reinstall, which leaves the keychain, does not sign the old user in', async () => {
  await app.startAs();
  server.calls = [];
  await reinstall();
  expect([signedIn(), device.keychain, server.calls]).toEqual([false, {}, []]);
});

test('an upgrade from 0.1.0, which may have stored nothing but its token, stays signed in', async () => {
  await app.startAs();
  device.keychain = { token: 'token-1' };
  device.storage = {};
  await app.restart();
  expect([signedIn(), device.keychain]).toEqual([true, { signIn: 'token-2' }]);
  await app.restart();
  expect(signedIn()).toBe(true);
  await reinstall();
  expect(signedIn()).toBe(false);
});

test('a logout before the upgrade has reached the server removes the old token too', async () => {
  device.keychain = { token: 'token-1' };
  server.failNext('refresh', 'server_error');
  await app.start();
  await app.tap('Log out');
  await app.confirmLogOut();
  expect(device.keychain).toEqual({});
});

test('VoiceOver hears of a lost connection once, however many tabs were visited', async () => {
  await app.startAs('owner', 'Invoices');
  await app.openTab('Payments');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await app.setOnline(false);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[OFFLINE]] : [],
  );
});

describe('a return to the app while the phone says that it is offline', () => {
  beforeEach(async () => {
    await app.startAs();
    await app.setOnline(false);
    await app.openTab('Payments');
  });

  test('goes on if the server answers', async () => {
    await app.goAway(() => (server.offline = false));
    await app.wait();
    expect([screen.queryByText(OFFLINE), app.rows().length]).toEqual([null, 3]);
  });

  test('gives a waking radio a second try', async () => {
    await app.goAway(() => {});
    server.offline = false;
    await app.wait(3500);
    expect(screen.queryByText(OFFLINE)).toBeNull();
  });

  test('stays offline, and stops asking, if the server does not answer', async () => {
    server.calls = [];
    await app.goAway(() => {});
    await app.wait(120_000);
    expect(screen.getByText(OFFLINE)).toBeVisible();
    expect(server.calls.map(({ route }) => route)).toEqual(['health', 'health']);
  });
});
