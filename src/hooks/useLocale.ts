import { type Isolation, isolationFor } from '../i18n/bidi';
import { type DateFormats, dateFormatsFor } from '../i18n/dateFormats';
import { type Direction, directionOf, type Language } from '../i18n/languages';
import { type NumberFormats, numberFormatsFor } from '../i18n/numberFormats';
import { type Translate, TRANSLATORS } from '../i18n/translator';
import { useFilters } from '../state/filters';
import { usePreferences } from '../state/preferences';
import { useSession } from '../state/session';

export type Formats = NumberFormats & DateFormats & Isolation;

/** ISO 4217's code for "no currency", in force only while nobody is signed in. */
const NO_CURRENCY = 'XXX';

// Shared by every row, since building a currency format is slow on a phone.
const madeFormats = new Map<string, Formats>();

function formatsFor(language: Language, currency: string, year: string): Formats {
  const key = `${language} ${currency} ${year}`;
  const formats = madeFormats.get(key) ?? {
    ...numberFormatsFor(language, currency),
    ...dateFormatsFor(language, year),
    ...isolationFor(language),
  };
  madeFormats.set(key, formats);
  return formats;
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useDirection(): Direction {
  return directionOf(useLanguage());
}

export function useTranslate(): Translate {
  return TRANSLATORS[useLanguage()];
}

export function useFormats(): Formats {
  const language = useLanguage();
  const currency = useSession(({ session }) => session?.currency ?? NO_CURRENCY);
  const year = useFilters(({ today }) => today.slice(0, 4));
  return formatsFor(language, currency, year);
}
