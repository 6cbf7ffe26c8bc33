import type { Language } from './languages';

const ARABIC_INDIC = '٠١٢٣٤٥٦٧٨٩';

/** The one place that chooses digits. Engines disagree on which ones Arabic takes, so Intl is not asked. */
export function localDigits(text: string, language: Language): string {
  return language === 'ar' ? text.replace(/\d/g, (digit) => ARABIC_INDIC.charAt(Number(digit))) : text;
}

// Arabic's own thousands mark looks like its decimal mark and its zero, so a space stands between groups.
const MARKS = { en: { group: ',', point: '.' }, ar: { group: '\u00a0', point: '٫' } };

/** An unsigned decimal, such as 1250.5, as the language writes it. */
export function groupedDigits(decimal: string, language: Language): string {
  const [whole = '', ...fraction] = decimal.split('.');
  const { group, point } = MARKS[language];
  return localDigits([whole.replace(/\B(?=(\d{3})+$)/g, group), ...fraction].join(point), language);
}
