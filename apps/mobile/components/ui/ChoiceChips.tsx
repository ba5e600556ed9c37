import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** Shown under the chips: a hint, an error or a field that the choice calls for. */
  children?: ReactNode;
}

export function ChoiceChips<Value>({ label, options, value, onChange, children }: Props<Value>) {
  return (
    <Column gap={4}>
      <Text variant="label">{label}</Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {children}
    </Column>
  );
}
