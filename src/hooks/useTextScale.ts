import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../styles/browserTextScale';

/** How much larger than usual the reader has set their text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
}
