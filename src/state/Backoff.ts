import { focusManager, onlineManager } from '@tanstack/react-query';
import { failureOf } from '../api/ApiClient';
import { DeadlinePassed } from '../utils/withDeadline';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 60_000;

/** Whether asking again could help. It cannot after a 4xx. */
export function mayPass(error: unknown): boolean {
  const failure = failureOf(error);
  return (
    error instanceof DeadlinePassed ||
    failure === 'network' ||
    failure === 'server_error' ||
    failure === 'bad_reply'
  );
}

/** Tries again after 5 s, then less and less often. Not offline or in the background, whose end brings a try of its own. */
export class Backoff {
  private wait = FIRST_WAIT_MS;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly retry: () => unknown) {}

  schedule(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.wait = Math.min(this.wait * 2, LONGEST_WAIT_MS);
      if (onlineManager.isOnline() && focusManager.isFocused()) this.retry();
    }, this.wait);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.wait = FIRST_WAIT_MS;
  }
}
