import type { Language } from './languages';

const ARABIC_INDIC = '٠١٢٣٤٥٦٧٨٩';

/** The one place that chooses digits. Engines disagree on which ones Arabic takes, so Intl is not asked. */
export function localDigits(text: string, language: Language): string {
  return language === 'ar' ? text.replace(/\d/g, (digit) => ARABIC_INDIC.charAt(Number(digit))) : text;
}
