import { MINUTE_MS } from '../../domain/period';
import { Refusal } from '../Refusal';

const WINDOW_MS = 15 * MINUTE_MS;
const PER_LOGIN = 10;
const PER_ADDRESS = 100;

interface Attempt {
  login: string;
  at: number;
}

/** Limits failed sign-ins over a sliding window, by address and by login from that address. */
export class AttemptLimiter {
  /** Addresses in the order of their last attempt, so the idle ones are at the front. */
  private readonly byAddress = new Map<string, Attempt[]>();

  constructor(private readonly now: () => number) {}

  /** Counts an attempt from its arrival, so parallel guesses cannot slip past. Returns the way to give it back. */
  count(address: string, login: string): () => void {
    const since = this.now() - WINDOW_MS;
    this.forgetIdleAddresses(since);
    const recent = (this.byAddress.get(address) ?? []).filter(({ at }) => at > since);
    const blocking =
      recent.filter((attempt) => attempt.login === login).at(-PER_LOGIN) ?? recent.at(-PER_ADDRESS);
    if (blocking) {
      throw new Refusal(
        'too_many_attempts',
        'Too many failed sign-ins.',
        Math.ceil((blocking.at - since) / 1000),
      );
    }
    const attempt = { login, at: this.now() };
    this.byAddress.delete(address);
    this.byAddress.set(address, [...recent, attempt]);
    return () => {
      this.byAddress.set(address, this.byAddress.get(address)?.filter((other) => other !== attempt) ?? []);
    };
  }

  private forgetIdleAddresses(since: number): void {
    for (const [address, attempts] of this.byAddress) {
      if (attempts.some(({ at }) => at > since)) return;
      this.byAddress.delete(address);
    }
  }
}
