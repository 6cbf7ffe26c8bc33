// Takes the README's pictures of the demo into docs/images.
import { chromium, expect } from '@playwright/test';
import { installation } from '../server/__tests__/support/command';
import { DEMO_PASSWORD } from '../server/demo/demoStores';
import { Phone } from './support/Phone';

const SCREEN = { width: 390, height: 800 };

async function tour(browser, address, preferences, tin) {
  const page = await browser.newPage({ viewport: SCREEN, deviceScaleFactor: 2, reducedMotion: 'reduce' });
  const phone = Object.assign(new Phone(page, address), { password: DEMO_PASSWORD });
  const shots = {};
  const shoot = async (name) => {
    await phone.settled();
    await page.mouse.move(0, 0);
    await expect(page.locator('[data-paper-ripple]')).toHaveCount(0);
    shots[name] = (await page.screenshot()).toString('base64');
  };
  await phone.open({ preferences, time: null });
  await phone.signIn('owner', tin);
  await shoot('overview');
  await phone.screen.getByRole('button', { name: phone.t('totalOwed') }).click();
  await shoot('invoices');
  await phone.choose('status', phone.t('partial'));
  await phone.rows.first().click();
  await expect(phone.text('items')).toBeVisible();
  await shoot('detail');
  await phone.tab('settings');
  await shoot('settings');
  return shots;
}

async function compose(browser, name, shots) {
  const page = await browser.newPage();
  const pictures = shots.map((shot) => `<img width="${SCREEN.width}" src="data:image/png;base64,${shot}">`);
  await page.setContent(`<style>div { display: inline-flex; gap: 16px } img { border-radius: 20px; border: 1px solid gray }</style>
    <div>${pictures.join('')}</div>`);
  await page.locator('div').screenshot({ path: `docs/images/${name}.png`, omitBackground: true });
}

async function takeScreenshots() {
  const demo = installation();
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  try {
    const { address } = await demo.serve('demo');
    const both = (language, tin) =>
      Promise.all(
        ['light', 'dark'].map((appearance) => tour(browser, address, { language, appearance }, tin)),
      );
    const [english, arabic] = [await both('en', '1234'), await both('ar', '5678')];
    const pairs = (tours, ...names) => names.flatMap((name) => tours.map((shots) => shots[name]));
    await compose(browser, 'light-and-dark', pairs(english, 'overview', 'detail'));
    await compose(browser, 'invoices-and-settings', pairs(english, 'invoices', 'settings'));
    await compose(browser, 'arabic', pairs(arabic, 'overview', 'detail'));
  } finally {
    await browser.close();
    await demo.close();
  }
}

takeScreenshots();
