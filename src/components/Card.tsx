import { View, type ViewProps } from 'react-native';
import { createStylesHook, radii, sizes } from '../theme';

const SEPARATOR_HEIGHT = 1;

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.first, styles.last, style]} {...props} />;
}

interface CardItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
  separatorInset?: number;
}

/** One slice of a card, for virtualized lists, whose rows have no common parent to round. */
export function CardItem({
  isFirst,
  isLast,
  separatorInset = sizes.rowTextInset,
  style,
  children,
  ...props
}: CardItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, isFirst && styles.first, isLast && styles.last, style]}
      {...props}
    >
      {children}
      {!isFirst && <View style={[styles.separator, { top: 0, left: separatorInset }]} />}
    </View>
  );
}

/**
 * The line above a row of a `Card`; render it inside the row. It lies just outside the row's top
 * edge, so the card clips it on the first row and no row needs to know its index.
 */
export function RowSeparator({ inset = sizes.rowTextInset }: { inset?: number }) {
  const styles = useStyles();
  return <View style={[styles.separator, { top: -SEPARATOR_HEIGHT, left: inset }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { backgroundColor: colors.cardBackground, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  separator: {
    position: 'absolute',
    right: 0,
    height: SEPARATOR_HEIGHT,
    backgroundColor: colors.separator,
    pointerEvents: 'none',
  },
}));
