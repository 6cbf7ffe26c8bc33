/** Turns Arabic-Indic and Persian digits into Western ones. */
export function westernDigits(text: string): string {
  // Both scripts keep a digit's value in the low four bits of its code.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/** Without surrounding spaces, or the invisible marks that text picks up in an Arabic interface. */
export function unmarked(text: string): string {
  return text.replace(/\p{Cf}/gu, '').trim();
}

const SAME_LETTER: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ς: 'σ', '’': "'" };

/** The form in which a search term and the text that it searches are compared. */
export function foldForSearch(text: string): string {
  return westernDigits(text.normalize('NFKD').toLowerCase())
    .replace(/[\p{Mn}\p{Cf}ـ]/gu, '')
    .replace(/[ةىیکς’]/g, (letter) => SAME_LETTER[letter] ?? letter)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/(عبد|ابو) /g, '$1')
    .trim();
}

/** A record matches a search when it holds every one of these. */
export function searchWords(search: string): string[] {
  return foldForSearch(search)
    .split(' ')
    .map((word) => word.replace(/^#+/, ''))
    .filter(Boolean);
}

/** Spellings of a method or type that differ only in case, surrounding spaces or invisible marks share a key. */
export function optionKey(label: string): string {
  return unmarked(label).toLowerCase();
}

/** The form in which a file's keys, column names, statuses and types are compared with ours. */
export function nameKey(name: string): string {
  return foldForSearch(name).replace(/[ _-]/g, '');
}

/** Sorts as people count, INV-9 before INV-10: each run of digits is led by its length. */
export function countingKey(text: string): string {
  return westernDigits(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String.fromCharCode(0x30 + digits.length) + digits,
  );
}
