import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useEffect, useRef, useState } from 'react';
import type { DatePickerProps } from '../../src/services/system';
import './dialogs.css';

const WEEKDAY_NAMES = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'];

function CalendarDialog({ date, onConfirm, onCancel }: DatePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [selectedDate, setSelectedDate] = useState(date);
  const [month, setMonth] = useState(startOfMonth(date));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  useEffect(() => {
    dialogRef.current?.showModal();
    dialogRef.current?.focus();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className="ios-dialog ios-date-picker"
      aria-label="Date picker"
      onCancel={onCancel}
    >
      <header>
        <h2>{format(month, 'MMMM yyyy')}</h2>
        <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
          ‹
        </button>
        <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
          ›
        </button>
      </header>
      <div className="days">
        {WEEKDAY_NAMES.map(name => (
          <span key={name}>{name}</span>
        ))}
        {days.map(day => (
          <button
            key={day.getTime()}
            style={{ gridColumn: getISODay(day) }}
            aria-label={format(day, 'd MMMM yyyy')}
            aria-pressed={isSameDay(day, selectedDate)}
            onClick={() => setSelectedDate(day)}
          >
            {day.getDate()}
          </button>
        ))}
      </div>
      <footer>
        <button onClick={onCancel}>Cancel</button>
        <button onClick={() => onConfirm(selectedDate)}>Confirm</button>
      </footer>
    </dialog>
  );
}

/** Stands in for the iOS calendar picker, which has no web implementation. */
export function BrowserDatePicker(props: DatePickerProps) {
  return props.isVisible ? <CalendarDialog {...props} /> : null;
}
