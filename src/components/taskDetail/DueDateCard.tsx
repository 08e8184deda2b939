import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { resolveDate } from '../../dictation/resolveDate';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useServices } from '../../services/ServicesContext';
import { formatLongDate } from '../../taskDetail/formatLongDate';
import { spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/dates';
import { AppPressable } from '../AppPressable';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { PillButton } from '../Pill';
import { Row } from '../Row';

/** Each resolves as it does when it is dictated. */
const SHORTCUTS = ['Tomorrow', 'This weekend', 'Next week'];

interface DueDateCardProps {
  dueDate: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateCard({ dueDate, onChange }: DueDateCardProps) {
  const { DatePicker } = useServices().dialogs;
  const currentDate = useCurrentDate();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = dueDate === null ? 'Pick a date' : formatLongDate(dueDate, currentDate);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmDate(date: Date) {
    setIsPickerVisible(false);
    onChange(formatCalendarDate(date));
  }

  return (
    <Card>
      <View style={styles.row}>
        <AppPressable
          aria-label={`Due date, ${label}`}
          accessibilityHint="Opens a calendar"
          onPress={openPicker}
          style={styles.date}
        >
          <Row icon="calendar" title={label} />
        </AppPressable>
        {dueDate !== null && (
          <IconButton
            icon="close"
            label="Clear due date"
            hint="Takes the date off the task"
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        )}
      </View>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(shortcut => (
          <PillButton
            key={shortcut}
            label={shortcut}
            hint="Sets the due date"
            onPress={() => onChange(resolveDate(shortcut.toLowerCase(), currentDate))}
          />
        ))}
      </View>
      <DatePicker
        isVisible={isPickerVisible}
        date={parseISO(dueDate ?? currentDate)}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  clear: { marginEnd: spacing.xs },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
