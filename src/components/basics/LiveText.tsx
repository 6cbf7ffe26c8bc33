import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect } from 'react';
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
  const screen = use(NavigationContext);
  useEffect(() => {
    // iOS has no live regions. Visited screens stay mounted, and each would say the same.
    if (news && Platform.OS === 'ios' && screen?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibility(news);
  }, [news, screen]);
  // A phone's Text does not know aria-live.
  return <AppText {...props} aria-live="polite" accessibilityLiveRegion="polite" />;
}
