import { MINUTE_MS } from '../../domain/period';
import { Refusal } from '../Refusal';

const WINDOW_MS = 15 * MINUTE_MS;

interface Attempt {
  at: number;
}

/** Limits failed sign-ins over a sliding window. */
export class AttemptLimiter {
  /** In the order of their last attempt, so the idle ones are at the front. */
  private readonly counters = new Map<string, Attempt[]>();

  constructor(private readonly now: () => number) {}

  /** Counts an attempt from its arrival, so parallel guesses cannot slip past. Returns the way to give it back. */
  count(address: string, login: string): () => void {
    const since = this.now() - WINDOW_MS;
    this.forgetIdle(since);
    const limits = [
      { name: `${login} from ${address}`, most: 10 },
      { name: `from ${address}`, most: 100 },
      // Holds even where a proxy lets the caller choose the address.
      { name: login, most: 100 },
    ].map((limit) => ({
      ...limit,
      recent: this.counters.get(limit.name)?.filter(({ at }) => at > since) ?? [],
    }));

    const wait = Math.max(...limits.map(({ recent, most }) => (recent.at(-most)?.at ?? since) - since));
    if (wait > 0) throw new Refusal('too_many_attempts', 'Too many failed sign-ins.', Math.ceil(wait / 1000));

    const attempt = { at: this.now() };
    for (const { name, recent } of limits) {
      this.counters.delete(name);
      this.counters.set(name, [...recent, attempt]);
    }
    return () => {
      for (const { name } of limits)
        this.counters.set(name, this.counters.get(name)?.filter((other) => other !== attempt) ?? []);
    };
  }

  private forgetIdle(since: number): void {
    for (const [name, attempts] of this.counters) {
      if (attempts.some(({ at }) => at > since)) return;
      this.counters.delete(name);
    }
  }
}
