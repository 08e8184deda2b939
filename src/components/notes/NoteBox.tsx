import { useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import type { Task } from '../../vault/types';
import { Thumbnails } from '../pictures/Thumbnails';
import { TextButton } from '../TextButton';
import { NoteBlockView } from './NoteBlockView';
import { createNotePreview } from './notePreview';

const MAX_HEIGHT = 160;

interface NoteBoxProps {
  task: Task;
  style?: StyleProp<ViewStyle>;
}

/** A task's rendered note and its pictures, for a list row. Renders nothing if it has neither. */
export function NoteBox({ task, style }: NoteBoxProps) {
  const hasContent = task.note !== '' || task.images.length > 0;
  return hasContent && <NoteContent task={task} style={style} />;
}

function NoteContent({ task, style }: NoteBoxProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { blocks, isTruncated } = createNotePreview(task.note);
  // A note can consist of comments alone.
  if (blocks.length === 0 && task.images.length === 0 && !isTruncated) return null;

  const openTask = () =>
    navigation.navigate('TaskDetail', { fileId: task.fileId, taskId: task.id });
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
      <Pressable accessible={false} tabIndex={-1} onPress={openTask} style={styles.content}>
        {blocks.map((block, index) => (
          <NoteBlockView key={index} block={block} />
        ))}
        {isTruncated && (
          <TextButton
            label="Read the whole note"
            hint="Opens the task"
            onPress={openTask}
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
