import { useState, type PropsWithChildren } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';

const MAX_HEIGHT = 160;

interface NoteScrollerProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** The box of a note. Its bottom edge fades while more of the note lies below. */
export function NoteScroller({ style, children }: NoteScrollerProps) {
  const styles = useStyles();
  const [isOverflowing, setIsOverflowing] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(false);
  return (
    <View style={[styles.box, style]}>
      <ScrollView
        testID="note-box"
        // A note that fits leaves the drag to the list.
        alwaysBounceVertical={false}
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onContentSizeChange={(_width, height) => setIsOverflowing(height > MAX_HEIGHT + spacing.sm)}
        onScroll={({ nativeEvent: { contentOffset, contentSize } }) =>
          setIsAtEnd(contentOffset.y + MAX_HEIGHT + spacing.sm >= contentSize.height)
        }
        style={styles.scrollView}
      >
        {children}
      </ScrollView>
      {isOverflowing && !isAtEnd && <View testID="note-fade" style={styles.fade} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors: { screenBackground } }) => ({
  box: { borderRadius: radii.note, backgroundColor: screenBackground, overflow: 'hidden' },
  scrollView: { flexGrow: 0, maxHeight: MAX_HEIGHT },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xxl,
    backgroundImage: `linear-gradient(${screenBackground}00, ${screenBackground})`,
    pointerEvents: 'none',
  },
}));
