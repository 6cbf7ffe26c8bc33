import { FakeServer } from './FakeServer';

export const server = new FakeServer();

/** The phone around the app. The mocks of the native modules read and write it, so they remember. */
export const device = {
  wipe() {
    Object.assign(this, {
      keychain: {},
      keychainDelay: 0,
      storage: {},
      storageBroken: false,
      languages: ['en-US'],
      systemScheme: 'light',
      schemeOverride: 'unspecified',
      connected: true,
      rightToLeft: { allowed: true, forced: false },
      reloads: [],
      development: false,
      splashShown: true,
      rootBackground: null,
      navigationButtons: this.navigationButtons,
    });
  },

  listeners: { scheme: new Set(), network: new Set(), appState: new Set() },

  listen(topic, listener) {
    this.listeners[topic].add(listener);
    return () => this.listeners[topic].delete(listener);
  },

  tell(topic, news) {
    for (const listener of [...this.listeners[topic]]) listener(news);
  },

  get scheme() {
    return this.schemeOverride === 'unspecified' ? this.systemScheme : this.schemeOverride;
  },

  /** As on a phone, the scheme that the app reads changes only once the system has reported it. */
  reportScheme() {
    this.reportedScheme = this.scheme;
    this.tell('scheme');
  },
};
