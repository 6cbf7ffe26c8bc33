import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/basics/AppText';
import { Icon } from '../components/basics/Icon';
import { Touchable } from '../components/basics/Touchable';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTranslate } from '../hooks/useLocale';
import { BORDER, PAGE_COLUMN, RADIUS, SPACE, TAB_BAR_HEIGHT } from '../styles/layout';
import { TAB_LABEL } from '../styles/typography';
import type { TabName } from '../types/navigation';

const ICONS = {
  overview: 'view-dashboard',
  invoices: 'receipt-text',
  payments: 'credit-card',
  expenses: 'wallet',
  settings: 'cog',
} as const;

// VoiceOver has no trait for a tab: iOS's own bars are buttons in a tab bar.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

function Tab({
  name,
  chosen,
  onPress,
}: {
  name: TabName;
  chosen: boolean;
  onPress: () => void;
}): ReactElement {
  const t = useTranslate();
  const { palette } = useAppTheme();
  return (
    <Touchable
      role={TAB_ROLE}
      testID="tab"
      aria-selected={chosen}
      onPress={onPress}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(name)}
      style={styles.tab}
    >
      <View style={[styles.indicator, chosen && { backgroundColor: palette.primaryContainer }]}>
        <Icon
          name={chosen ? ICONS[name] : `${ICONS[name]}-outline`}
          size={24}
          color={chosen ? 'onPrimaryContainer' : undefined}
        />
      </View>
      <AppText
        variant={chosen ? 'label' : 'detail'}
        color={chosen ? 'primary' : 'onSurfaceVariant'}
        allowFontScaling={false}
        centered
        style={TAB_LABEL}
      >
        {t(name)}
      </AppText>
    </Touchable>
  );
}

/** Ours, because the stock bar's labels fall short on contrast and clip, and it shows no press. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.surface, borderTopColor: palette.outlineVariant };
  return (
    <View role="navigation" style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole={BAR_ROLE} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as TabName}
            chosen={index === state.index}
            onPress={() => {
              // On the chosen tab, its stack hears this and goes back to the list.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: BORDER },
  tabs: { ...PAGE_COLUMN, flexDirection: 'row', height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
