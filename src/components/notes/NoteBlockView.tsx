import { View } from 'react-native';
import type { NoteBlock } from '../../markdown';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { InlineSpans } from './InlineSpans';

/** Deeper items are drawn at this depth, so that their text keeps some width. */
const MAX_LIST_DEPTH = 4;

export function NoteBlockView({ block }: { block: NoteBlock }) {
  const styles = useStyles();
  if (block.type === 'code') {
    return (
      <AppText variant="code" color="textMuted" style={styles.code}>
        {block.text}
      </AppText>
    );
  }

  const isHeading = block.type === 'heading';
  const text = (
    <AppText
      variant={isHeading ? 'noteStrong' : 'note'}
      color={isHeading ? 'textPrimary' : 'textMuted'}
      style={block.type === 'listItem' && styles.listText}
    >
      <InlineSpans spans={block.spans} />
    </AppText>
  );
  if (block.type === 'quote') return <View style={styles.quote}>{text}</View>;
  if (block.type !== 'listItem') return text;

  const marginStart = Math.min(block.depth, MAX_LIST_DEPTH) * spacing.lg;
  return (
    <View style={[styles.listItem, { marginStart }]}>
      <AppText
        aria-hidden={block.marker === '•'}
        variant="note"
        color="textMuted"
        style={styles.marker}
      >
        {block.marker}
      </AppText>
      {text}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  code: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
  quote: { paddingStart: spacing.sm, borderStartWidth: 2, borderColor: colors.controlBorder },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.md },
  listText: { flex: 1 },
}));
