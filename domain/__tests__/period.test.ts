import * as fc from 'fast-check';
import { countDays, dayAt, presetRange, PRESETS, rangeFault, rangeOf, stepPeriod } from '../period';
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

describe('stepping a period', () => {
  const calendars = fc.record({ today: days, weekStartsOn: fc.integer({ min: 0, max: 6 }) });
  const customRange = (today, [ago, length]) => ({
    from: dayAfter(today, -ago),
    to: dayAfter(today, length - ago),
  });
  const starts = fc.oneof(fc.constantFrom(...PRESETS), fc.tuple(fc.nat(800), fc.nat(365)));
  const choiceOf = (start, { today }) => (typeof start === 'string' ? start : customRange(today, start));

  test.each([
    ['today', '2028-02-29', '2028-02-29'],
    ['week', '2028-02-21', '2028-02-27'],
    ['month', '2028-02-01', '2028-02-29'],
    ['year', '2027-01-01', '2027-12-31'],
    [{ from: '2027-03-01', to: '2027-03-31' }, '2027-02-01', '2027-02-28'],
    [{ from: '2027-03-05', to: '2027-03-14' }, '2027-02-23', '2027-03-04'],
  ])('on 1 March 2028, the one before %j runs from %s to %s', (choice, from, to) => {
    expect(stepPeriod(choice, -1, { today: '2028-03-01', weekStartsOn: 1 })).toMatchObject({ from, to });
  });

  test('leaves no gap, gives allowed periods, and comes back the way it went', () => {
    holds(
      fc.property(calendars, starts, fc.integer({ min: 1, max: 30 }), (calendar, start, steps) => {
        let choice = choiceOf(start, calendar);
        const left = [];
        while (left.length < steps) {
          left.push(rangeOf(choice, calendar));
          choice = stepPeriod(choice, -1, calendar);
          expect([dayAfter(choice.to, 1), rangeFault(choice)]).toEqual([left.at(-1).from, null]);
        }
        for (const range of left.reverse()) {
          choice = stepPeriod(choice, 1, calendar);
          expect(rangeOf(choice, calendar)).toEqual(range);
        }
      }),
    );
  });

  test('names a period by its preset only while it holds today, and goes no further', () => {
    holds(
      fc.property(
        calendars,
        fc.constantFrom(...PRESETS),
        fc.array(fc.constantFrom(-1, 1)),
        (calendar, preset, steps) => {
          let choice = preset;
          let behind = 0;
          for (const step of steps) {
            const next = stepPeriod(choice, step, calendar);
            expect(next === null).toBe(step === 1 && behind === 0);
            if (next) [choice, behind] = [next, behind - step];
            if (behind === 0) expect(choice).toBe(preset);
            else expect(choice.to < calendar.today).toBe(true);
          }
        },
      ),
    );
  });
});
