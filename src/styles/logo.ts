/** A torn-off receipt with three rising bars cut out of it, in a 48 by 48 box. Fill it even-odd. */
export const LOGO_PATH = [
  'M14 5h20a4 4 0 0 1 4 4v34l-4.667-3.5L28.667 43 24 39.5 19.333 43l-4.666-3.5L10 43V9a4 4 0 0 1 4-4z',
  'M16.5 11h9a1.5 1.5 0 0 1 0 3h-9a1.5 1.5 0 0 1 0-3z',
  'M15 28a2 2 0 0 1 4 0v4a2 2 0 0 1-4 0z',
  'M22 24a2 2 0 0 1 4 0v8a2 2 0 0 1-4 0z',
  'M29 19a2 2 0 0 1 4 0v13a2 2 0 0 1-4 0z',
].join('');
export const LOGO_BOX = 48;
