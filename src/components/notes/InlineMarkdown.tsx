import { StyleSheet } from 'react-native';
import { parseInline } from '../../markdown';
import { AppText, type AppTextProps } from '../AppText';
import { InlineSpans } from './InlineSpans';

interface InlineMarkdownProps extends Omit<AppTextProps, 'children'> {
  /** One line of raw Markdown. */
  text: string;
  isStruck?: boolean;
}

export function InlineMarkdown({ text, isStruck = false, style, ...props }: InlineMarkdownProps) {
  return (
    <AppText style={[isStruck && styles.struck, style]} {...props}>
      <InlineSpans spans={parseInline(text)} />
    </AppText>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
