/** Signs in Latin letters that shops write and Intl does not know. */
const LOCAL_SIGNS: Record<string, string[]> = {
  AED: ['dh', 'dhs'],
  BHD: ['bd'],
  CHF: ['fr'],
  EGP: ['le'],
  INR: ['rs'],
  JOD: ['jd'],
  KES: ['ksh'],
  KWD: ['kd'],
  LBP: ['ll'],
  MAD: ['dh', 'dhs'],
  OMR: ['ro'],
  QAR: ['qr'],
  SAR: ['sr'],
  TRY: ['tl'],
};

const SYMBOL = /^([a-z]{0,2})(\p{Sc})$/iu;
const ARABIC_SIGN = /^(?:[ء-ي]\.[ء-ي]\.?|ريال|ریال|درهم|دينار|جنيه|لير[ةه]|دولار)$/;

const signKey = (sign: string): string => sign.replaceAll('.', '').toLowerCase();

/** Tells a currency's sign from any other word beside a number, which could change its meaning. */
export class CurrencySigns {
  private readonly own: Set<string>;

  constructor(readonly code: string) {
    const symbol = new Intl.NumberFormat('en', {
      style: 'currency',
      currency: code,
      currencyDisplay: 'narrowSymbol',
    })
      .formatToParts(0)
      .find(({ type }) => type === 'currency');
    this.own = new Set([symbol?.value ?? code, ...(LOCAL_SIGNS[code] ?? [])].map(signKey));
  }

  isOwn(sign: string): boolean {
    return this.own.has(signKey(sign));
  }

  /** The sign in one spelling; blank for the store's code, and null for a word that is no sign. */
  read(word: string): string | null {
    if (word === '' || word.toUpperCase() === this.code) return '';
    if (ARABIC_SIGN.test(word)) return word.replace(/\.$/, '');
    if (this.isOwn(word)) return signKey(word);
    const [, country = '', symbol] = SYMBOL.exec(word.toUpperCase()) ?? [];
    if (!symbol) return null;
    // US$ is a US store's $, but CA$ is not.
    return this.code.startsWith(country) ? symbol : country + symbol;
  }
}
