import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/icons';
import { createStylesHook, radii, spacing, useTheme } from '../theme';
import type { TabParamList } from './types';

const TABS: Record<keyof TabParamList, { icon: IconName; hint: string }> = {
  Lists: { icon: 'directory', hint: 'Shows your folders and files' },
  Tasks: { icon: 'listChecks', hint: 'Shows open tasks from every list' },
  Settings: { icon: 'settings', hint: 'Shows the settings' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const reportLayout = use(TabBarLayoutCallbackContext);
  return (
    <View
      // iOS has no trait for the roles "tab" and "tablist". With this one, VoiceOver says "tab, 1 of 3".
      accessibilityRole="tabbar"
      onLayout={event => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { icon, hint } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const selectTab = () => {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };
        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={route.name}
            accessibilityHint={hint}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icon} color={isSelected ? colors.onAccentSubtle : colors.textMuted} />
            </View>
            <AppText variant="tab" color={isSelected ? 'textPrimary' : 'textMuted'}>
              {route.name}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  pill: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.accentSubtle },
}));
