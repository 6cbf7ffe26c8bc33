// What an owner can read off the screen in view.
import { expect } from '@playwright/test';

/** Waits until the screen claims to be current: no skeleton, and no reload under way. */
export async function current(phone) {
  await expect(phone.screen.getByRole('progressbar').or(phone.screen.getByTestId('updating'))).toHaveCount(0);
}

export async function refresh(phone) {
  const reply = phone.page.waitForResponse(/\/(summary|totals|invoices|expenses)\b/);
  await phone.button('refresh').click();
  await reply;
  await expect(phone.button('refresh')).toBeEnabled();
  await current(phone);
}

/** Scrolls 900 points down, which a list allows only once it has mounted more than its first rows. */
export async function scrollDown(phone) {
  const list = phone.screen.getByTestId('page');
  await expect.poll(() => list.evaluate((page) => ((page.scrollTop = 900), page.scrollTop))).toBe(900);
}

/** Scrolls from the top until the list stops growing, and gives each row's text. Only some are mounted at a time. */
export async function everyRow(phone, expected) {
  const seen = new Set();
  const list = phone.screen.getByTestId('page');
  await list.evaluate((page) => (page.scrollTop = 0));
  await expect(async () => {
    const { rows, atEnd } = await list.evaluate((page) => {
      const rows = [...page.querySelectorAll('[data-testid=record]')];
      const { top, bottom } = page.getBoundingClientRect();
      const boxes = rows.map((row) => row.getBoundingClientRect());
      const atEnd = page.scrollTop + page.clientHeight >= page.scrollHeight - 1;
      // No further than the rows that follow on from those in view, so that none is jumped over.
      const first = boxes.findIndex((box) => box.bottom > top && box.top < bottom);
      const run = first < 0 ? [] : boxes.slice(first);
      const last = run.find((box, index) => !run[index + 1] || run[index + 1].top > box.bottom + 40);
      if (last && last.top > top) page.scrollTop += last.top - top;
      return { rows: rows.map((row) => row.innerText.replace(/[\u2066-\u2069]/g, '')), atEnd };
    });
    for (const row of rows) seen.add(row);
    expect({ rows: seen.size, atEnd }).toEqual({ rows: expected, atEnd: true });
  }).toPass({ intervals: [50], timeout: 30_000 });
  await current(phone);
  return [...seen];
}
