import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentType, ReactNode } from 'react';

import { toCalendarDate } from '@/lib/claims/deadline';

/** Both are calendar dates, such as 2027-01-08. */
interface DateOptions {
  date: string;
  maxDate: string;
}

export interface CalendarProps extends DateOptions {
  accentColor: string;
  onChange(date: string): void;
}

/** Android has a system dialog. iOS has a calendar view, which the app presents. */
export type DatePicker =
  | {
      presentation: 'dialog';
      /** Calls `onChange` unless the user cancels. */
      openDialog(options: DateOptions, onChange: (date: string) => void): void;
    }
  | { presentation: 'inline'; Calendar: ComponentType<CalendarProps> };

export const androidDatePicker: DatePicker = {
  presentation: 'dialog',
  openDialog: ({ date, maxDate }, onChange) =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(date),
      maximumDate: parseISO(maxDate),
      onValueChange: (_event, value) => onChange(toCalendarDate(value)),
    }),
};

function IosCalendar({ date, maxDate, accentColor, onChange }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(date)}
      maximumDate={parseISO(maxDate)}
      accentColor={accentColor}
      onValueChange={(_event, value) => onChange(toCalendarDate(value))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const iosDatePicker: DatePicker = { presentation: 'inline', Calendar: IosCalendar };
