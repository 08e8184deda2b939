import { useWindowDimensions, type TextStyle } from 'react-native';
import { sizes, typography, type TextVariant } from '../../theme';

/** Longer text scrolls inside its field, which keeps the rest of the form within reach. */
const MAX_HEIGHT = 250;

/** A multiline field whose first line is centred on the buttons beside it, at any text size. */
export function useInputStyle(variant: TextVariant): TextStyle {
  const { fontScale } = useWindowDimensions();
  const padding = Math.max(0, (sizes.touchTarget - typography[variant].lineHeight * fontScale) / 2);
  return { flex: 1, maxHeight: MAX_HEIGHT, paddingTop: padding, paddingBottom: padding };
}
