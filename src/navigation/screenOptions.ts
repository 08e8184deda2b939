import {
  getFocusedRouteNameFromRoute,
  type Route,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { fonts, radii, typography, type Theme } from '../theme';

export function getNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.screenBackground,
      card: colors.screenBackground,
      text: colors.textPrimary,
      border: colors.separator,
      notification: colors.accent,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

export function getStackOptions({ colors }: Theme): NativeStackNavigationOptions {
  const { fontSize } = typography.body;
  return {
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.semiBold, fontSize, color: colors.textPrimary },
    headerBackButtonDisplayMode: 'default',
    headerBackTitleStyle: { fontFamily: fonts.regular, fontSize },
    contentStyle: { backgroundColor: colors.screenBackground },
  };
}

/** The screen draws its own large title; `useHeaderTitle` moves it to the header on scroll. */
export const pushOptions: NativeStackNavigationOptions = { headerTitle: '' };

export const modalOptions: NativeStackNavigationOptions = { presentation: 'modal' };

export const fullScreenOptions: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'fade',
  headerShown: false,
  // A presented screen controls the status bar itself, so React Native's StatusBar has no effect on it.
  statusBarStyle: 'light',
};

/** A sheet opens at `initialDetent`, or at full height when large text would leave no room for rows. */
export function getSheetOptions(
  isLargeText: boolean,
  initialDetent = 0.62,
): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetAllowedDetents: isLargeText ? [1] : [initialDetent, 1],
    sheetCornerRadius: radii.sheet,
    sheetGrabberVisible: true,
  };
}

/** The title is the current tab's name, which a pushed screen shows on its back button. */
export function getTabsOptions({ route }: { route: Route<'Tabs'> }): NativeStackNavigationOptions {
  return { headerShown: false, title: getFocusedRouteNameFromRoute(route) ?? 'Lists' };
}
