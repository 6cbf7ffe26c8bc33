import { PNG } from 'pngjs';
import { PALETTES } from '../src/styles/palettes';
import { expect, test } from './support/fixtures';

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

async function expectScheme(page, scheme) {
  const { header, background } = PALETTES[scheme];
  await expect(page.locator('html')).toHaveCSS('color-scheme', scheme);
  await expect(page.locator('html')).toHaveCSS('background-color', rgb(background));
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', header);
  await expect(page.getByRole('banner').or(page.locator('#welcome'))).toHaveCSS(
    'background-color',
    rgb(header),
  );
}

async function inSettings(phone) {
  await phone.open();
  await phone.signIn();
  await phone.tab('settings');
}

for (const system of ['light', 'dark']) {
  for (const choice of ['System', 'Light', 'Dark']) {
    test(`${choice} on a ${system} system applies at once, and outlives logout and restart`, async ({
      phone,
      page,
    }) => {
      const scheme = choice === 'System' ? system : choice.toLowerCase();
      await page.emulateMedia({ colorScheme: system });
      await inSettings(phone);
      await phone.radio(choice).click();
      await expectScheme(page, scheme);
      await phone.logOut();
      await page.reload();
      await expect(phone.button('signIn')).toBeVisible();
      await expectScheme(page, scheme);
    });
  }
}

test('System follows the system live, also after Dark', async ({ phone, page }) => {
  await inSettings(phone);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectScheme(page, 'dark');
  await phone.radio('Dark').click();
  await page.emulateMedia({ colorScheme: 'light' });
  await expectScheme(page, 'dark');
  await phone.radio('System').click();
  await expectScheme(page, 'light');
});

test('a change of appearance, and a return to a tab, make no request and lose nothing', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.signIn();
  await phone.tab('invoices');
  await phone.choose('period', 'All dates');
  await phone.field('searchInvoices').fill('inv-3');
  await expect(phone.rows.first()).toContainText('INV-359');
  await phone.scrollBy(400);
  const requests = phone.requests.length;

  await phone.tab('settings');
  await phone.radio('Dark').click();
  await phone.tab('invoices');
  expect(await page.getByRole('progressbar').count()).toBe(0);
  await expectScheme(page, 'dark');
  expect(await phone.scrollTop()).toBe(400);
  await expect(phone.field('searchInvoices')).toHaveValue('inv-3');
  await expect(phone.pill('period')).toContainText('All dates');
  expect(phone.requests).toHaveLength(requests);
});

/** The mean brightness, from 0 to 1, of each frame that the browser draws during a slow start. */
async function framesOfStart(phone, page, appearance) {
  await phone.open({ preferences: { appearance } });
  await phone.signIn();
  await page.route(/_expo|\.ttf|auth\/refresh/, (route) => setTimeout(() => route.continue(), 300));
  const browser = await page.context().newCDPSession(page);
  const frames = [];
  browser.on('Page.screencastFrame', ({ data, sessionId }) => {
    const pixels = PNG.sync.read(Buffer.from(data, 'base64')).data.filter((_, index) => index % 4 !== 3);
    frames.push(pixels.reduce((sum, channel) => sum + channel, 0) / pixels.length / 255);
    browser.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await browser.send('Page.startScreencast', { format: 'png', maxWidth: 98 });
  await page.reload();
  await expect(phone.rows).toHaveCount(3);
  await browser.send('Page.stopScreencast');
  expect(frames.length).toBeGreaterThan(2);
  return frames;
}

test('with Dark saved on a light system, no frame of the start is light', async ({ phone, page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  expect(Math.max(...(await framesOfStart(phone, page, 'dark')))).toBeLessThan(0.3);
});

test('with Light saved on a dark system, no frame of the start is dark', async ({ phone, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(Math.min(...(await framesOfStart(phone, page, 'light')))).toBeGreaterThan(0.7);
});

test('the page has the saved appearance before the bundle loads', async ({ phone, page }) => {
  await page.route(/_expo/, (route) => route.abort());
  await phone.open({ preferences: { appearance: 'dark' } });
  await expect(page.locator('html')).toHaveCSS('background-color', rgb(PALETTES.dark.background));
});

for (const [reducedMotion, fades] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`skeletons ${fades ? 'fade' : 'keep still'} when motion is set to ${reducedMotion}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await phone.open();
    await phone.stall();
    await phone.signIn();
    const opacities = new Set();
    for (let look = 0; look < 5; look++) {
      await page.clock.runFor(200);
      opacities.add(
        await page
          .getByRole('progressbar')
          .last()
          .evaluate((bar) => bar.style.opacity),
      );
    }
    expect(opacities.size > 1).toBe(fades);
  });
}

test('each status has a shape of its own, so that it reads in greyscale', async ({ phone }) => {
  await phone.open();
  await phone.signIn();
  await phone.tab('invoices');
  await phone.choose('period', 'All dates');
  await phone.field('searchInvoices').fill('o');
  await expect(phone.row('INV-old')).toBeVisible();
  const shapes = await phone.rows
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
  expect(new Set(shapes).size).toBe(4);
});
