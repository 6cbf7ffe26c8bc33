const EVENTS = ['online', 'offline'];

/** NetInfo waits for `navigator.connection` to change, which not every Chromium reports. */
export function watchNetwork(setOnline: (online: boolean) => void): () => void {
  const report = (): void => setOnline(navigator.onLine);
  report();
  for (const event of EVENTS) addEventListener(event, report);
  return () => EVENTS.forEach((event) => removeEventListener(event, report));
}
