import { useWindowDimensions } from 'react-native';
import { cardContentWidth, MAX_PAGE_WIDTH, SPACE, TOUCH_TARGET } from '../styles/layout';
import { largestFittingSize, MAX_SIZE, widthInEms } from '../styles/typography';
import { useTextScale } from './useTextScale';
import { useTextStyle } from './useTextStyle';

const CRAMPED_HEIGHT = 480;
const NARROW_WIDTH = 340;

/** Whether the screen holds few lines of the reader's text, so that what is fixed on it must be brief. */
export function useCramped(): boolean {
  return useWindowDimensions().height / useTextScale() < CRAMPED_HEIGHT;
}

/** Whether a line holds few words of the reader's text, so that controls cannot share one with a sentence. */
export function useNarrow(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROW_WIDTH;
}

/** The largest size at which the amounts in a text stay whole inside a card, with some of its width `taken`. */
export function useFittingSize(text: string, taken: number = 0): number {
  return largestFittingSize(text, cardContentWidth(useWindowDimensions().width) - taken);
}

/** Whether a title fits the header's one line, between its two buttons. */
export function useFitsHeader(title: string): boolean {
  const room = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * (TOUCH_TARGET + SPACE.sm);
  return widthInEms(title) * useTextStyle('title', MAX_SIZE.title).fontSize <= room;
}
