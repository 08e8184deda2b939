export { confettiColors, type ColorName, type ToneName } from './colors';
export { fonts, fontSources } from './fonts';
export { radii, shadows, sizes, spacing } from './metrics';
export {
  createStylesHook,
  darkTheme,
  lightTheme,
  useIsLargeText,
  useTheme,
  type Theme,
} from './theme';
export { typography, type TextVariant } from './typography';
