import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import type { Task } from '../../vault/types';
import { Thumbnails } from '../pictures/Thumbnails';
import type { RowPressProps } from '../task/useRowPress';
import { TextButton } from '../TextButton';
import { NoteBlockView } from './NoteBlockView';
import { createNotePreview } from './notePreview';
import { NoteScroller } from './NoteScroller';

interface NoteBoxProps {
  task: Task;
  pressProps: RowPressProps;
  style?: StyleProp<ViewStyle>;
}

/** A task's rendered note and its pictures, for a list row. Renders nothing if it has neither. */
export function NoteBox({ task, pressProps, style }: NoteBoxProps) {
  const { blocks, isTruncated } = createNotePreview(task.note);
  // A note can consist of comments alone.
  if (blocks.length === 0 && task.images.length === 0 && !isTruncated) return null;

  return (
    <NoteScroller style={style}>
      {/* Not an accessibility element, so that VoiceOver reaches the links and pictures inside. */}
      <Pressable accessible={false} tabIndex={-1} {...pressProps} style={styles.content}>
        {blocks.map((block, index) => (
          <NoteBlockView key={index} block={block} />
        ))}
        {isTruncated && (
          <TextButton
            label="Read the whole note"
            hint="Opens the task"
            onPress={pressProps.onPress}
            style={styles.more}
          />
        )}
        <Thumbnails
          fileId={task.fileId}
          text={task.text}
          images={task.images}
          style={blocks.length > 0 && styles.thumbnails}
        />
      </Pressable>
    </NoteScroller>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - spacing.xxs,
  },
  more: { alignSelf: 'flex-start' },
  thumbnails: { marginTop: spacing.xs },
});
