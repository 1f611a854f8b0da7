import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import type { CalendarProps } from '@/adapters/date-picker';
import { usePhoneServices } from '@/hooks/use-services';
import { usePalette } from '@/hooks/use-theme';
import { formatDate } from '@/lib/format';

import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface CalendarFormProps extends Pick<CalendarProps, 'date' | 'maxDate'> {
  Calendar: ComponentType<CalendarProps>;
  onConfirm(date: string): void;
}

/** The calendar also reports a change of month or year as a new date, so the user confirms. */
function CalendarForm({ Calendar, date, maxDate, onConfirm }: CalendarFormProps): ReactNode {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const [selectedDate, setSelectedDate] = useState(date);
  return (
    <>
      <Calendar
        date={selectedDate}
        maxDate={maxDate}
        accentColor={primary}
        onChange={setSelectedDate}
      />
      <Button
        label={t('claims.form.date.confirm', { date: formatDate(selectedDate) })}
        onPress={() => onConfirm(selectedDate)}
      />
    </>
  );
}

interface DateFieldProps {
  label: string;
  /** A calendar date, or an empty string. */
  value: string;
  maxDate: string;
  error?: string;
  onChange(date: string): void;
}

export function DateField({ label, value, maxDate, error, onChange }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { datePicker } = usePhoneServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerOptions = { date: value || maxDate, maxDate };
  const text = value ? formatDate(value) : t('claims.form.date.placeholder');

  function openPicker(): void {
    Keyboard.dismiss();
    if (datePicker.presentation === 'dialog') {
      datePicker.openDialog(pickerOptions, onChange);
    } else {
      setIsSheetOpen(true);
    }
  }

  function confirmDate(date: string): void {
    setIsSheetOpen(false);
    onChange(date);
  }

  return (
    <View className="gap-2">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        accessibilityHint={error}
        onPress={openPicker}
        className={`min-h-14 flex-row items-center gap-3 rounded-control border bg-surface px-4 py-3 active:opacity-70 ${error ? 'border-error' : 'border-outline'}`}
      >
        <Text color={value ? 'foreground' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon icon={CalendarDays} color="primary" />
      </Pressable>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {isSheetOpen && datePicker.presentation === 'inline' ? (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <CalendarForm Calendar={datePicker.Calendar} {...pickerOptions} onConfirm={confirmDate} />
        </Sheet>
      ) : null}
    </View>
  );
}
