import * as fc from 'fast-check';
import { balanceOf } from '../balance';
import { AMOUNT_LIMIT, parseExact, sumExact, toAmount, toMeasure } from '../money';
import { decimalText, holds, shown } from './properties';

const amounts = fc.oneof(fc.bigInt(-300n, 300n), fc.bigInt(1n - AMOUNT_LIMIT, AMOUNT_LIMIT - 1n));

test.each([
  ['1.00495', 10050n],
  ['-1.00495', -10050n],
  ['1.000049', 10000n],
  ['9000000000000.0349', 90000000000000349n],
  ['.5', 5000n],
  ['+7.', 70000n],
  ['1e-7', 0n],
  ['1.5E3', 15000000n],
])('%s is read exactly', (text, exact) => expect(parseExact(text)).toBe(exact));

test.each(['', '.', '-', '12,50', '1 000', '$5', '1.2.3', 'NaN', '0x10', '1e9999'])(
  '"%s" is not a decimal',
  (text) => expect(parseExact(text)).toBeNull(),
);

test('a unit price in the trillions keeps its digits', () => {
  expect(toMeasure(40000000000000700n)).toBe(4000000000000.07);
});

test('any amount survives being read, and is sent rounded half away from zero', () => {
  holds(
    fc.property(amounts, (units) => {
      expect(parseExact(decimalText(units))).toBe(units);
      expect(toAmount(units)).toBe(shown(units));
    }),
  );
});

test.each([
  ['100', '0', ['40'], 60, 'partial', 0],
  ['100', '20', ['80'], 0, 'paid', 0],
  ['2500', '500', [], 2000, 'unpaid', 0],
  ['100', '20', ['100'], 0, 'paid', 20],
  ['100', '20', ['100', '-20'], 0, 'paid', 0],
  ['100', '100', [], 0, 'paid', 0],
  ['80', '0', ['80', '-80'], 80, 'unpaid', 0],
  ['80', '0', ['-5'], 85, 'unpaid', 0],
  ['59.70', '19.90', ['39.80'], 0, 'paid', 0],
  ['12.345', '0', ['6.172', '6.173'], 0, 'paid', 0],
  ['1.005', '0', [], 1.01, 'unpaid', 0],
  ['10.004', '0', ['10'], 0, 'paid', 0],
])(
  'total %s, returned %s and payments %j leave %d, %s',
  (total, returned, payments, remaining, status, overpaid) => {
    const balance = balanceOf(parseExact(total), parseExact(returned), sumExact(payments.map(parseExact)));
    expect([toAmount(balance.remaining), balance.status, toAmount(balance.overpaid)]).toEqual([
      remaining,
      status,
      overpaid,
    ]);
  },
);

test('remaining and status follow the rule, and agree with the figures shown', () => {
  holds(
    fc.property(amounts, amounts, amounts, (total, returned, paid) => {
      const { remaining, overpaid, status } = balanceOf(total, returned, paid);
      expect(remaining - overpaid).toBe(total - returned - paid);
      expect([remaining, overpaid].sort((a, b) => (a < b ? -1 : 1))[0]).toBe(0n);
      expect(status === 'paid').toBe(shown(remaining) === 0);
      expect(status === 'partial').toBe(shown(remaining) > 0 && shown(paid) > 0);
    }),
    2000,
  );
});
