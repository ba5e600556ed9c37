import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type CalendarDate, formatDate, fromPickerDate, toPickerDate } from '@sales-proposal/core';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { showSheet } from '@/lib/feedback/sheets';
import { currentLocale } from '@/lib/i18n';
import { Icon } from './Icon';
import { PickerField } from './PickerField';
import { PillButton } from './PillButton';

export interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  earliest?: CalendarDate;
  trailing?: ReactNode;
}

function InlineCalendar({
  start,
  minimumDate,
  onDone,
}: {
  start: Date;
  minimumDate?: Date;
  onDone: (date: Date) => void;
}) {
  const [date, setDate] = useState(start);
  return (
    <>
      <DateTimePicker
        display="inline"
        locale={currentLocale()}
        value={date}
        minimumDate={minimumDate}
        onValueChange={(_, picked) => setDate(picked)}
      />
      <PillButton label={t('common.done')} onPress={() => onDone(date)} />
    </>
  );
}

export function DateField({ label, value, onChange, earliest, trailing }: DateFieldProps) {
  async function pick() {
    const start = value ? toPickerDate(value) : new Date();
    const minimumDate = earliest ? toPickerDate(earliest) : undefined;
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({
        value: start,
        minimumDate,
        onValueChange: (_, picked) => onChange(fromPickerDate(picked)),
      });
    }
    const picked = await showSheet<Date>({ title: label }, (close) => (
      <InlineCalendar start={start} minimumDate={minimumDate} onDone={close} />
    ));
    if (picked) onChange(fromPickerDate(picked));
  }

  return (
    <PickerField
      label={label}
      value={value ? formatDate(value, currentLocale(), 'full') : t('common.pickDate')}
      isPlaceholder={!value}
      leading={<Icon name="calendar" />}
      trailing={trailing}
      onPress={pick}
    />
  );
}
