import * as fc from 'fast-check';
import { countDays, dayAt, presetRange, PRESETS, rangeFault } from '../period';
import { holds } from './properties';

const dayAfter = (day, days) => new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);
const days = fc.integer({ min: 0, max: 30_000 }).map((count) => dayAfter('1990-01-01', count));

test.each([
  ['today', 1, '2028-02-29', '2028-02-29'],
  ['week', 1, '2028-02-28', '2028-03-05'],
  ['week', 6, '2028-02-26', '2028-03-03'],
  ['month', 1, '2028-02-01', '2028-02-29'],
  ['year', 1, '2028-01-01', '2028-12-31'],
])('%s, with weeks from day %d, runs from %s to %s', (preset, weekStartsOn, from, to) => {
  expect(presetRange(preset, '2028-02-29', weekStartsOn)).toEqual({ from, to });
});

test("the day is the store's, not the phone's", () => {
  expect(dayAt(Date.parse('2026-03-31T21:30:00Z'), 180)).toBe('2026-04-01');
  expect(dayAt(Date.parse('2026-04-01T03:30:00Z'), -240)).toBe('2026-03-31');
});

test('presets hold today, are allowed periods, and follow each other with no gap', () => {
  holds(
    fc.property(
      days,
      fc.constantFrom(...PRESETS),
      fc.integer({ min: 0, max: 6 }),
      (today, preset, weekStartsOn) => {
        const range = presetRange(preset, today, weekStartsOn);
        expect(range.from <= today && today <= range.to).toBe(true);
        expect(rangeFault(range)).toBeNull();
        expect(presetRange(preset, dayAfter(range.to, 1), weekStartsOn).from).toBe(dayAfter(range.to, 1));
        if (preset === 'week')
          expect([countDays(range), new Date(range.from).getUTCDay()]).toEqual([7, weekStartsOn]);
      },
    ),
  );
});

test('a period is 1 to 366 days, counting both ends', () => {
  holds(
    fc.property(days, (from) => {
      const faults = [-1, 0, 365, 366].map((length) => rangeFault({ from, to: dayAfter(from, length) }));
      expect(faults).toEqual(['reversed', null, null, 'tooLong']);
    }),
  );
});
