import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { wrapRender } from './wrapRender';

const FONT_SCALE = 2;

function scaleText(props: TextProps): TextProps {
  if (props.allowFontScaling === false) return props;
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]) ?? {};
  const scale = Math.min(FONT_SCALE, props.maxFontSizeMultiplier ?? FONT_SCALE);
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Shows the app at 200% Dynamic Type, which react-native-web does not have. */
export function emulateLargeText(): void {
  wrapRender(Text, scaleText);
  wrapRender(TextInput, scaleText);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale: FONT_SCALE });
}
