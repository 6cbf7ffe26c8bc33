import { test as base, expect } from '@playwright/test';
import { installation } from '../../server/__tests__/support/command';
import { market, newStore, STORES } from '../../server/__tests__/support/stores';
import { FIGURE_STORES } from './figureStores';
import { HARD_STORES } from './hardStores';
import { Phone } from './Phone';

async function runShop(stores, provide) {
  const shop = installation();
  await shop.load(...stores);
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
  sharedShop: [
    ({}, provide) => runShop([...STORES, ...HARD_STORES, ...FIGURE_STORES], provide),
    { scope: 'worker' },
  ],
  phone: ({ page, sharedShop }, provide) => holdPhone(page, sharedShop, provide),
});

/** For a test that changes the store: it gets a server of its own, with the market and the new store. */
export const testWithOwnShop = base.extend({
  shop: ({}, provide) => runShop([market, newStore], provide),
  phone: ({ page, shop }, provide) => holdPhone(page, shop, provide),
});

export { expect };
