import { Pressable, ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import type { Task } from '../../vault/types';
import { Thumbnails } from '../pictures/Thumbnails';
import type { RowPressProps } from '../task/useRowPress';
import { TextButton } from '../TextButton';
import { NoteBlockView } from './NoteBlockView';
import { createNotePreview } from './notePreview';

const MAX_HEIGHT = 160;

interface NoteBoxProps {
  task: Task;
  pressProps: RowPressProps;
  style?: StyleProp<ViewStyle>;
}

/** A task's rendered note and its pictures, for a list row. Renders nothing if it has neither. */
export function NoteBox({ task, pressProps, style }: NoteBoxProps) {
  const styles = useStyles();
  const { blocks, isTruncated } = createNotePreview(task.note);
  // A note can consist of comments alone.
  if (blocks.length === 0 && task.images.length === 0 && !isTruncated) return null;

  return (
    <ScrollView
      testID="note-box"
      nestedScrollEnabled
      // A note that fits leaves the drag to the list.
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.box, style]}
    >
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
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexGrow: 0,
    maxHeight: MAX_HEIGHT,
    borderRadius: radii.note,
    backgroundColor: colors.screenBackground,
  },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - spacing.xxs,
  },
  more: { alignSelf: 'flex-start' },
  thumbnails: { marginTop: spacing.xs },
}));
