import { type Day, DAY_MS, dayAt, type DayRange } from '../../domain/period';

/** `day` counts from 1970. */
export function dayText(day: number): Day {
  return dayAt(day * DAY_MS, 0);
}

/** From the first of some days to the last. */
export class DaySpan {
  private first = Infinity;
  private last = -Infinity;

  add(day: number): void {
    this.first = Math.min(this.first, day);
    this.last = Math.max(this.last, day);
  }

  holds(day: number): boolean {
    return day >= this.first && day <= this.last;
  }

  get range(): DayRange | null {
    return this.first > this.last ? null : { from: dayText(this.first), to: dayText(this.last) };
  }
}
