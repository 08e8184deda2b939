import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useIsLargeText, useTheme, type ColorName } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText, type AppTextProps } from './AppText';
import { RowSeparator } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icons';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  titleProps?: AppTextProps;
  /** The current setting, at the trailing edge. */
  value?: string;
  valueColor?: ColorName;
  /** Replaces `value`. Both move below the title when the text is large. */
  detail?: ReactNode;
  /** A control or indicator at the trailing edge. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** The layout of a card row. It handles no presses. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  titleProps,
  value,
  valueColor = 'textMuted',
  detail,
  trailing,
  isDestructive = false,
}: RowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const symbol =
    leading ?? (icon && <Icon name={icon} color={isDestructive ? colors.danger : colors.accent} />);
  const valueText = value !== undefined && (
    <AppText
      color={valueColor}
      numberOfLines={isLargeText ? 2 : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <RowSeparator inset={symbol ? sizes.rowTextInset : spacing.lg} />
      {symbol && <View style={styles.symbol}>{symbol}</View>}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'danger' : 'textPrimary'} numberOfLines={3} {...titleProps}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && (detail ?? valueText)}
      </View>
      {!isLargeText && (detail ?? valueText)}
      {trailing}
    </View>
  );
}

interface PressableRowProps extends RowProps {
  hint: string;
  onPress: () => void;
}

/** A row that opens a screen or runs an action. It ends in a chevron unless it is destructive. */
export function PressableRow({ hint, onPress, ...row }: PressableRowProps) {
  return (
    <AppPressable
      aria-label={getRowLabel(row)}
      accessibilityHint={hint}
      feedback="highlight"
      onPress={onPress}
    >
      <Row trailing={!row.isDestructive && <Chevron />} {...row} />
    </AppPressable>
  );
}

/** One of a set of mutually exclusive rows; a tick marks the selected one. */
export function ChoiceRow({
  hint,
  onPress,
  isSelected,
  ...row
}: PressableRowProps & { isSelected: boolean }) {
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={getRowLabel(row)}
      accessibilityHint={hint}
      feedback="highlight"
      onPress={onPress}
    >
      <Row {...row} trailing={isSelected && <Icon name="check" strokeWidth={2.5} />} />
    </AppPressable>
  );
}

export function Chevron({ isExpanded = false }: { isExpanded?: boolean }) {
  const { colors } = useTheme();
  return (
    <Icon
      name={isExpanded ? 'chevronDown' : 'chevronRight'}
      size={18}
      color={colors.controlBorder}
    />
  );
}

function getRowLabel({ title, subtitle, value }: RowProps): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  symbol: { width: sizes.statusCircle, alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.md - spacing.xxs },
  value: { maxWidth: '40%' },
});
