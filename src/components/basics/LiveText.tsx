import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface LiveTextProps extends AppTextProps {
  children: string;
  /** Whether its present words are news. */
  announce?: boolean;
}

/** Text that a screen reader reads out when it appears or changes. */
export function LiveText({ announce = true, ...props }: LiveTextProps): ReactElement {
  const news = announce ? props.children : null;
  useEffect(() => {
    // iOS has no live regions.
    if (news && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(news);
  }, [news]);
  // A phone's Text does not know aria-live.
  return <AppText {...props} aria-live="polite" accessibilityLiveRegion="polite" />;
}
