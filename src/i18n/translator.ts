import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import { ar as arabicPlurals } from 'make-plural';
import { ar } from './ar';
import { groupedDigits } from './digits';
import { en } from './en';
import type { Language } from './languages';

export type StringKey = keyof typeof en;
export type Translate = (
  key: StringKey,
  values?: { count?: number } & Record<string, string | number>,
) => string;

const i18n = new I18n({ en, ar });
i18n.pluralization.register('ar', pluralRule({ pluralizer: arabicPlurals }));

function translatorFor(locale: Language): Translate {
  return (key, values) =>
    i18n.t(key, { ...values, locale, number: groupedDigits(String(values?.count), locale) });
}

export const TRANSLATORS: Record<Language, Translate> = { en: translatorFor('en'), ar: translatorFor('ar') };
