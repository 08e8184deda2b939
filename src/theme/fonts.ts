import { Platform } from 'react-native';
import bold from '../../assets/fonts/Figtree-Bold.ttf';
import boldItalic from '../../assets/fonts/Figtree-BoldItalic.ttf';
import italic from '../../assets/fonts/Figtree-Italic.ttf';
import medium from '../../assets/fonts/Figtree-Medium.ttf';
import regular from '../../assets/fonts/Figtree-Regular.ttf';
import semiBold from '../../assets/fonts/Figtree-SemiBold.ttf';

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  italic: 'Figtree-Italic',
  boldItalic: 'Figtree-BoldItalic',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const fontSources = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.semiBold]: semiBold,
  [fonts.bold]: bold,
  [fonts.italic]: italic,
  [fonts.boldItalic]: boldItalic,
};
