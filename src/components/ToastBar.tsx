import { useEffect } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { navigationRef } from '../navigation/navigationRef';
import { useAppDispatch } from '../store/hooks';
import { toastDismissed, type Toast } from '../store/toastSlice';
import { createStylesHook, radii, shadows, sizes, spacing, useTheme } from '../theme';
import { undoEdit } from '../vault/taskActions';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const KIND_ICONS = { reloaded: 'refresh', error: 'warning' } as const;
const ENTRANCE = { duration: 180, reduceMotion: ReduceMotion.Never };
const DISMISS_DISTANCE = 32;

export function ToastBar({ toast }: { toast: Toast }) {
  const { id, message, kind, undo, openFileId } = toast;
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const styles = useStyles();
  const dismissToast = () => {
    dispatch(toastDismissed(id));
  };
  const { swipeGesture, animatedStyle } = useToastMotion(dismissToast);

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View
        testID="toast"
        onAccessibilityEscape={dismissToast}
        style={[styles.bar, animatedStyle]}
      >
        {kind && <Icon name={KIND_ICONS[kind]} size={19} color={colors.onToast} />}
        <AppText role="alert" variant="note" color="onToast" style={styles.message}>
          {message}
        </AppText>
        {openFileId !== undefined && (
          <TextButton
            isStrong
            color="onToast"
            label="Open"
            hint="Opens the list"
            onPress={() => {
              dismissToast();
              navigationRef.navigate('FileList', { fileId: openFileId }, { pop: true });
            }}
          />
        )}
        {undo && (
          <TextButton
            isStrong
            color="onToast"
            label="Undo"
            hint="Takes back the last change"
            onPress={() => {
              dismissToast();
              void dispatch(undoEdit(undo));
            }}
          />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

/** The toast fades in, follows a drag down or sideways, and is dismissed by a long enough one. */
function useToastMotion(onDismiss: () => void) {
  const entranceDistance = useReducedMotion() ? 0 : spacing.md;
  const entrance = useSharedValue(0);
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);
  useEffect(() => {
    entrance.set(withTiming(1, ENTRANCE));
  }, [entrance]);

  const swipeGesture = usePanGesture({
    testID: 'toast-swipe',
    onUpdate: ({ translationX, translationY }) => {
      dragX.set(translationX);
      dragY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationX, translationY }) => {
      if (Math.max(Math.abs(translationX), translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        dragX.set(withSpring(0));
        dragY.set(withSpring(0));
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [
      { translateX: dragX.get() },
      { translateY: dragY.get() + (1 - entrance.get()) * entranceDistance },
    ],
  }));
  return { swipeGesture, animatedStyle };
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg + spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.toastBackground,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
