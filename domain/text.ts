/** Turns Arabic-Indic and Persian digits into Western ones. */
export function westernDigits(text: string): string {
  // Both scripts keep a digit's value in the low four bits of its code.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/** The form in which a search term and the text that it searches are compared. */
export function foldForSearch(text: string): string {
  return westernDigits(text.normalize('NFKD').toLowerCase())
    .replace(/[\p{Mn}\p{Cf}ـ]/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/ς/g, 'σ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Spellings of a method or type that differ only in case or surrounding spaces share a key. */
export function optionKey(label: string): string {
  return label.trim().toLowerCase();
}
