import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { rowClosed, rowSwiped, swipeDismissed } from '../../taskRows/taskRowsSlice';
import { createStylesHook, spacing, useTheme } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { SwipeAction } from './useTaskActions';

const ACTION_WIDTH = 70;
const OPEN_THRESHOLD = 48;
/** A closed row ignores drags to the right, which belong to the system's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

interface SwipeableRowProps extends PropsWithChildren {
  taskId: string;
  actions: SwipeAction[];
}

export function SwipeableRow({ taskId, actions, children }: SwipeableRowProps) {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRow = useAppSelector(state => state.taskRows.swipedTaskId === taskId);
  // Closed rows mount no buttons, which keeps long lists light and VoiceOver's order short.
  const [areActionsVisible, setAreActionsVisible] = useState(false);
  useEffect(() => {
    if (areActionsVisible && !isSwipedRow) swipeableRef.current?.close();
  }, [areActionsVisible, isSwipedRow]);
  // A row that leaves the screen while it is open must not stay the swiped one.
  useFocusEffect(useCallback(() => () => void dispatch(rowClosed(taskId)), [dispatch, taskId]));

  const showActions = () => {
    dispatch(rowSwiped(taskId));
    setAreActionsVisible(true);
  };
  const hideActions = () => {
    dispatch(rowClosed(taskId));
    setAreActionsVisible(false);
  };
  const runAction = (action: SwipeAction) => {
    dispatch(swipeDismissed());
    action.run();
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={OPEN_THRESHOLD}
      dragOffsetFromLeft={areActionsVisible ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableOpenStartDrag={showActions}
      onSwipeableWillOpen={showActions}
      onSwipeableClose={hideActions}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {areActionsVisible &&
            actions.map(action => (
              <ActionButton key={action.name} action={action} onPress={() => runAction(action)} />
            ))}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

function ActionButton({ action, onPress }: { action: SwipeAction; onPress: () => void }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[action.tone];
  return (
    <AppPressable
      aria-label={action.label}
      accessibilityHint={action.hint}
      onPress={onPress}
      style={[styles.action, { backgroundColor: background }]}
    >
      <Icon name={action.icon} size={20} color={foreground} />
      <AppText variant="chip" maxFontSizeMultiplier={1.4} style={{ color: foreground }}>
        {action.label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { backgroundColor: colors.cardBackground },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
}));
