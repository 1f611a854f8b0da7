import { type ReactNode, useContext } from 'react';

import type { CalendarProps, DatePicker } from '@/adapters/date-picker';
import { ColorSchemeContext } from '@/hooks/use-theme';

function DateInput({ date, maxDate, onChange }: CalendarProps): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={date}
      max={maxDate}
      // The value is empty while the typed date is incomplete.
      onChange={({ target }) => onChange(target.value || date)}
      className="min-h-14 rounded-control border border-solid border-outline bg-surface px-4 font-inter-regular text-base text-foreground outline-primary"
      style={{ colorScheme }}
    />
  );
}

/** Replaces @react-native-community/datetimepicker, which renders nothing on the web. */
export const browserDatePicker: DatePicker = { presentation: 'inline', Calendar: DateInput };
