import { test as base, expect } from '@playwright/test';
import { installation } from '../../server/__tests__/support/command';
import { STORES } from '../../server/__tests__/support/stores';
import { FIGURE_STORES } from './figureStores';
import { HARD_STORES } from './hardStores';
import { Phone } from './Phone';

async function runShop(provide) {
  const shop = installation();
  await shop.load(...STORES, ...HARD_STORES, ...FIGURE_STORES);
  await provide({ ...shop, ...(await shop.serve()) });
  await shop.close();
}

async function holdPhone(page, shop, provide) {
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.message));
  await provide(new Phone(page, shop.address));
  expect(crashes).toEqual([]);
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
export const test = base.extend({
  sharedShop: [({}, provide) => runShop(provide), { scope: 'worker' }],
  phone: ({ page, sharedShop }, provide) => holdPhone(page, sharedShop, provide),
});

/** For a test that changes the store: it gets a server of its own. */
export const testWithOwnShop = base.extend({
  shop: ({}, provide) => runShop(provide),
  phone: ({ page, shop }, provide) => holdPhone(page, shop, provide),
});

export { expect };
