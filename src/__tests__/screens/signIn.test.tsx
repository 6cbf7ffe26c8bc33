import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import * as app from '../support/app';
import { device, server } from '../support/device';

beforeEach(app.start);

test.each([
  ['Wrong email or password', ['owner', '1234', 'wrong']],
  ['Store not found. Check the TIN.', ['owner', '0000']],
  ["This account is inactive. Ask the store's owner to switch it on.", ['former']],
])('shows "%s", and keeps what was typed', async (message, credentials) => {
  await app.signIn(...credentials);
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(`${credentials[0]}@example.com`);
});

test.each([
  ['too_many_attempts', 'Too many attempts. Try again in 14 minutes.'],
  ['network', "Couldn't reach the server. Check your connection and try again."],
  ['server_error', "Couldn't sign in just now. Try again."],
])('explains %s, and lets the user try again', async (failure, message) => {
  server.failNext('signIn', failure, 800);
  await app.signIn();
  expect(screen.getByText(message)).toBeVisible();
  await app.tap('Sign in');
  expect(app.tabs()).toHaveLength(5);
});

test.each(['١٢٣٤', '۱۲۳۴'])('the TIN %s signs in to 1234', async (tin) => {
  await app.signIn('owner', tin);
  expect(screen.getByText('Corner Market')).toBeVisible();
});

test('a password is sent as typed, and can be shown', async () => {
  await app.signIn('owner', '1234', ' ١٢ Spaces ');
  expect(server.asked('signIn')[0].password).toBe(' ١٢ Spaces ');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: true,
    autoComplete: 'current-password',
  });
  await app.tap('Show password');
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
});

test('a refusal is read out by the screen reader', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await app.signIn('owner', '1234', 'wrong');
  const message = 'Wrong email or password';
  expect(screen.getByText(message).props.accessibilityLiveRegion).toBe('polite');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [[message]], android: [] }),
  );
});

test('a half-typed field is not yet an error', async () => {
  await app.type('TIN', '12');
  expect(screen.queryByText(/must be exactly/)).toBeNull();
  expect(screen.getByLabelText('TIN').props.keyboardType).toBe('number-pad');
});

test('the keyboard takes the place of the welcome, not of a field or the button', async () => {
  await act(async () =>
    DeviceEventEmitter.emit(Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }), {
      endCoordinates: { screenY: 400, height: 300 },
    }),
  );
  expect(screen.queryByText('Store Companion')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('is blocked while offline', async () => {
  await app.fillSignIn('1234');
  await app.setOnline(false);
  expect(screen.getByText('No internet connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  await app.setOnline(true);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test("stores only the token, and leaves NetInfo's probe off", async () => {
  await app.signIn();
  expect([device.keychain, device.storage]).toEqual([{ signIn: 'token-1' }, { installed: 'true' }]);
  expect(device.netInfoSettings.reachabilityShouldRun()).toBe(false);
});
