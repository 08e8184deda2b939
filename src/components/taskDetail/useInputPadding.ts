import { useWindowDimensions, type TextStyle } from 'react-native';
import { sizes, typography, type TextVariant } from '../../theme';

/** Centres a field's first line on the buttons beside it, at any text size. */
export function useInputPadding(variant: TextVariant): TextStyle {
  const { fontScale } = useWindowDimensions();
  const padding = Math.max(0, (sizes.touchTarget - typography[variant].lineHeight * fontScale) / 2);
  return { paddingTop: padding, paddingBottom: padding };
}
