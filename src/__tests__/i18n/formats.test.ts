import * as fc from 'fast-check';
import { decimalText, holds } from '../../../domain/__tests__/properties';
import { westernDigits } from '../../../domain/text';
import { ar } from '../../i18n/ar';
import { directionOfText } from '../../i18n/bidi';
import { dateFormatsFor } from '../../i18n/dateFormats';
import { en } from '../../i18n/en';
import { numberFormatsFor } from '../../i18n/numberFormats';
import { TRANSLATORS } from '../../i18n/translator';

const visible = (text) => text.replace(/[\u2066-\u2069]/g, '').replace(/\u00a0/g, ' ');

test.each([
  ['en', 'USD', 1.005, '$1.01'],
  ['en', 'USD', -0.004, '$0.00'],
  ['en', 'GBP', -20, '−£20.00'],
  ['en', 'JPY', 5, '¥5.00'],
  ['en', 'LBP', 9876543210, 'LBP 9,876,543,210.00'],
  ['ar', 'SAR', 12480.5, '١٢ ٤٨٠٫٥٠ ر.س.'],
  ['ar', 'USD', -20, '−٢٠٫٠٠ US$'],
])('in %s, %s %d reads %s', (language, currency, amount, text) => {
  expect(visible(numberFormatsFor(language, currency).money(amount))).toBe(text);
});

test.each([
  [0.0045, '$0.0045'],
  [1.005, '$1.005'],
  [1250, '$1,250.00'],
  [12.5, '$12.50'],
])('a unit price of %d reads %s', (amount, text) =>
  expect(numberFormatsFor('en', 'USD').price(amount)).toBe(text),
);

test('any amount shows the same digits in both languages', () => {
  const formats = ['en', 'ar'].map((language) => numberFormatsFor(language, 'USD'));
  holds(
    fc.property(fc.bigInt(-(10n ** 15n), 10n ** 15n), (cents) => {
      const written = decimalText(cents, 2);
      for (const { money } of formats) {
        const read = westernDigits(money(Number(written)))
          .replace('−', '-')
          .replace('٫', '.');
        expect(read.replace(/[^-.\d]/g, '')).toBe(written);
      }
    }),
  );
});

test("a time that the phone's own clock skips is shown as written", () => {
  expect(dateFormatsFor('en', '2026').briefDateTime('2026-03-08T02:30:00+03:00')).toBe('8 Mar, 02:30');
  expect(dateFormatsFor('ar', '2027').briefDateTime('2026-03-08T02:30:00+03:00')).toBe('٨ مارس ٢٠٢٦، ٠٢:٣٠');
});

test.each([
  ['2026-04-01', '2026-04-30', '1 – 30 Apr'],
  ['2026-04-15', '2026-04-15', '15 Apr'],
  ['2025-04-01', '2025-04-30', '1 – 30 Apr 2025'],
  ['2025-12-28', '2026-01-03', '28 Dec 2025 – 3 Jan 2026'],
])('in 2026, %s to %s is briefly %s', (from, to, text) =>
  expect(dateFormatsFor('en', '2026').briefRange({ from, to })).toBe(text),
);

test('Arabic counts take the right plural', () => {
  const days = [1, 2, 3, 11, 100, 103].map((count) => TRANSLATORS.ar('dayCount', { count }));
  expect(days).toEqual(['يوم واحد', 'يومان', '٣ أيام', '١١ يومًا', '١٠٠ يوم', '١٠٣ أيام']);
});

test('every Arabic string is Arabic, with the placeholders of its English', () => {
  const placeholders = (text) => (text.other ?? text).match(/%\{\w+\}/g);
  for (const key of Object.keys(en)) {
    expect([key, placeholders(ar[key])]).toEqual([key, placeholders(en[key])]);
    expect((ar[key].other ?? ar[key]).replace(/%\{\w+\}/g, '')).not.toMatch(/[a-z\d]/i);
  }
});

test('a name from the back office stays text', () => {
  expect(TRANSLATORS.en('cashier', { name: "$& <b>%{name}</b> $'" })).toBe("Cashier: $& <b>%{name}</b> $'");
});

test.each([
  ['A4 ورق طباعة', 'rtl'],
  ['شاحن Samsung Galaxy', 'rtl'],
  ['Dr أحمد', 'rtl'],
  ['Paid to أحمد on Monday.', 'ltr'],
  ['750-67-8428', 'ltr'],
])('"%s" is written %s', (text, direction) => expect(directionOfText(text)).toBe(direction));
