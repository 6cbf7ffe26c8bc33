import { type Preset, PRESETS } from '../../domain/period';
import { type Language, LANGUAGES, preferredLanguage } from '../i18n/languages';
import { type Appearance, APPEARANCES } from '../styles/appearance';

// The stored form of the preferences. The browser's first-paint script reads it too, so it stays free of libraries.

export const PREFERENCES_KEY = 'preferences';
const FORMAT = 1;

export interface Preferences {
  language: Language;
  appearance: Appearance;
  defaultPeriod: Preset;
}

function storedFields(text: string | null): Partial<Record<keyof Preferences, unknown>> {
  try {
    return JSON.parse(text ?? '{}') ?? {};
  } catch {
    return {};
  }
}

/** A missing or damaged preference falls back to its default, and leaves the others alone. */
export function parsePreferences(text: string | null, deviceLanguages: readonly string[]): Preferences {
  const stored = storedFields(text);
  return {
    language: LANGUAGES.find((known) => known === stored.language) ?? preferredLanguage(deviceLanguages),
    appearance: APPEARANCES.find((known) => known === stored.appearance) ?? 'system',
    defaultPeriod: PRESETS.find((known) => known === stored.defaultPeriod) ?? 'month',
  };
}

export function serializePreferences({ language, appearance, defaultPeriod }: Preferences): string {
  return JSON.stringify({ format: FORMAT, language, appearance, defaultPeriod });
}
