import { useWindowDimensions } from 'react-native';
import { sizes, typography } from '../../theme';

/** The height of a one-line row at the current text size, for centring a control on that line. */
export function useFirstLineHeight(): number {
  const { fontScale } = useWindowDimensions();
  return sizes.row + typography.body.lineHeight * (fontScale - 1);
}
