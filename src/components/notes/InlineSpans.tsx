import { Text, type TextStyle } from 'react-native';
import type { InlineSpan } from '../../markdown';
import { createStylesHook, fonts, typography } from '../../theme';
import { useOpenLink } from './useOpenLink';

function getFontFamily({ isBold, isItalic, isCode, isWikiLink, url }: InlineSpan) {
  if (isCode) return fonts.monospace;
  if (isItalic) return isBold ? fonts.boldItalic : fonts.italic;
  if (isBold) return fonts.bold;
  return isWikiLink || url !== null ? fonts.semiBold : undefined;
}

function LinkSpan({ url, text, style }: { url: string; text: string; style: TextStyle }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Text
      role="link"
      accessibilityHint="Opens in your browser"
      onPress={() => openLink(url)}
      style={[styles.link, style]}
    >
      {text}
    </Text>
  );
}

/** The children of an `AppText`, whose size and colour they inherit. */
export function InlineSpans({ spans }: { spans: InlineSpan[] }) {
  const styles = useStyles();
  return spans.map((span, index) => {
    const fontFamily = getFontFamily(span);
    if (fontFamily === undefined && !span.isStruck) return span.text;
    const style: TextStyle = {
      ...(fontFamily !== undefined && { fontFamily }),
      ...(span.isStruck && { textDecorationLine: 'line-through' }),
    };
    return span.url === null ? (
      <Text key={index} style={[span.isCode && styles.code, style]}>
        {span.text}
      </Text>
    ) : (
      <LinkSpan key={index} url={span.url} text={span.text} style={style} />
    );
  });
}

const useStyles = createStylesHook(({ colors }) => ({
  link: { color: colors.accent, textDecorationLine: 'underline' },
  code: { fontSize: typography.code.fontSize, backgroundColor: colors.controlBackground },
}));
