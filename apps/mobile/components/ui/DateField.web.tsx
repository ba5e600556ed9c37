import { field } from '@sales-proposal/core';
import { useState } from 'react';
import { TYPEFACES } from '@/constants/fonts';
import { usePalette } from '@/hooks/use-palette';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';
import { Column } from './Stack';
import { Text } from './Text';

const INPUT = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: '0 14px 0 0',
  border: 0,
  background: 'none',
  font: `16px ${TYPEFACES.text}`,
};

export function DateField({ label, value, onChange, earliest, trailing }: DateFieldProps) {
  const { text: color } = usePalette();
  // While a date is being typed it passes through years such as 0002, which are not handed on.
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <Column gap={6}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <FieldFrame focused={typing !== null}>
        <input
          type="date"
          aria-label={label}
          min={earliest}
          value={typing ?? value ?? ''}
          style={{ ...INPUT, color }}
          onFocus={() => setTyping(value ?? '')}
          onBlur={() => setTyping(null)}
          onChange={({ target }) => {
            setTyping(target.value);
            if (field.calendarDate.safeParse(target.value).success) onChange(target.value);
          }}
        />
        {trailing}
      </FieldFrame>
    </Column>
  );
}
