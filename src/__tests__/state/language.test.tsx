import { screen } from '@testing-library/react-native';
import * as app from '../support/app';
import { device, server } from '../support/device';

test.each([
  [['ar-SA', 'en-US'], 'تسجيل الدخول'],
  [['fr-FR', 'ar-LB'], 'تسجيل الدخول'],
  [['fr-FR'], 'Sign in'],
])('the first launch on a phone in %j reads "%s", with no reload', async (languages, name) => {
  device.languages = languages;
  await app.start();
  expect(screen.getByRole('button', { name })).toBeVisible();
  expect(device.reloads).toEqual([]);
});

test.each([false, true])(
  'a language switch saves, then reloads once and stays signed in (development: %s)',
  async (development) => {
    device.development = development;
    await app.startAs('owner', 'Settings');
    await app.choose('العربية');
    await app.choose('العربية');
    await app.restart();
    expect(device.reloads).toMatchObject([{ preferences: expect.stringContaining('"language":"ar"') }]);
    expect(screen.getByRole('button', { name: /^إجمالي الفواتير: .*٤٥٠٫٠٠/ })).toBeVisible();
    expect(server.asked('summary')).toEqual(Array(2).fill({ from: '2026-04-01', to: '2026-04-30' }));
  },
);

test('English on an Arabic phone is laid out left to right', async () => {
  device.languages = ['ar-SA'];
  await app.start();
  await app.tap('English');
  expect([device.rightToLeft, device.reloads.length]).toEqual([{ allowed: false, forced: false }, 1]);
});

test('a choice that cannot be saved applies, says so, and does not reload', async () => {
  await app.startAs('owner', 'Settings');
  device.storageBroken = true;
  await app.choose('العربية');
  expect(screen.getByText(/تعذّر حفظ اختيارك/)).toBeVisible();
  expect(device.reloads).toEqual([]);
});
