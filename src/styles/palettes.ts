export type Scheme = 'light' | 'dark';

// Material 3 tones of one blue. A filled colour takes only its own `on…` partner as text.
const light = {
  background: '#F2F3FA',
  surface: '#FFFFFF',
  /** The search box, skeletons, disabled buttons, and anything unfilled while it is pressed. */
  surfaceVariant: '#E1E9F7',
  /** Dialogs and pickers. */
  raised: '#FFFFFF',
  onSurface: '#191C20',
  onSurfaceVariant: '#3F4753',
  outline: '#6F7884',
  /** Decorative hairlines only. */
  outlineVariant: '#D2DAE9',
  primary: '#004E84',
  primaryPressed: '#002E51',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6E7FF',
  onPrimaryContainer: '#002E51',
  header: '#005794',
  headerPressed: '#003D6A',
  onHeader: '#FFFFFF',
  error: '#8F2224',
  errorContainer: '#FFE1DF',
  onErrorContainer: '#7F151A',
  notice: '#FFE4C3',
  onNotice: '#533500',
  paid: '#B3FCC3',
  onPaid: '#004522',
  partial: '#FFE4C3',
  onPartial: '#533500',
  unpaid: '#FFE1DF',
  onUnpaid: '#7F151A',
  returned: '#F3E6FF',
  onReturned: '#4A356C',
  scrim: '#0B131C85',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  background: '#111418',
  surface: '#1D2024',
  surfaceVariant: '#29313C',
  raised: '#272A2F',
  onSurface: '#E4E5EB',
  onSurfaceVariant: '#BFC7D5',
  outline: '#848C99',
  outlineVariant: '#363E49',
  primary: '#9ECAFF',
  primaryPressed: '#D6E7FF',
  onPrimary: '#002747',
  primaryContainer: '#003D6A',
  onPrimaryContainer: '#DBE9FF',
  header: '#002747',
  headerPressed: '#003D6A',
  onHeader: '#EAF1FF',
  error: '#FFB3AE',
  errorContainer: '#6E0610',
  onErrorContainer: '#FFD2CF',
  notice: '#503300',
  onNotice: '#FFD6A1',
  paid: '#003E1D',
  onPaid: '#A6EDB6',
  partial: '#503300',
  onPartial: '#FFD6A1',
  unpaid: '#6E0610',
  onUnpaid: '#FFD2CF',
  returned: '#432E64',
  onReturned: '#EAD9FF',
  scrim: '#000000B3',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const CLEAR = 'transparent';

/** iOS tints an icon by its greys, and flattens a see-through one onto white. */
export const TINTED_ICON = { ground: '#000000', mark: '#FFFFFF' };
