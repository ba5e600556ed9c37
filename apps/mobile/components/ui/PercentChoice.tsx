import { t } from 'i18next';
import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { ChoiceChips } from './ChoiceChips';
import { Field } from './Field';
import { Suffix } from './FormField';

interface Props {
  label: string;
  presets: string[];
  /** The percentage as typed. Empty is none. */
  value: string;
  onChange: (value: string) => void;
  /** Takes a preset, where that differs from typing it. */
  onChoose?: (value: string) => void;
  onBlur?: () => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Mexico's rates of IVA: at the borders, and everywhere else. */
export const TAX_PRESETS = ['8', '16'];

export function PercentChoice({
  label,
  presets,
  value,
  onChange,
  onChoose = onChange,
  onBlur,
  error,
  ref,
}: Props) {
  const [typing, setTyping] = useState(false);
  const isOther = typing || (value !== '' && !presets.includes(value));
  const options = [
    { value: '', label: t('common.none') },
    ...presets.map((preset) => ({ value: preset, label: `${preset}%` })),
    { value: null, label: t('common.other') },
  ];

  function choose(choice: string | null) {
    setTyping(choice === null);
    if (choice !== null) onChoose(choice);
  }

  return (
    <ChoiceChips label={label} options={options} value={isOther ? null : value} onChange={choose}>
      {isOther && (
        <Field
          ref={ref}
          hideLabel
          label={t('common.asPercent', { label })}
          autoFocus={typing}
          selectTextOnFocus
          inputMode="decimal"
          value={value}
          error={error}
          onFocus={() => setTyping(true)}
          onChangeText={onChange}
          onBlur={onBlur}
          trailing={<Suffix text="%" />}
        />
      )}
    </ChoiceChips>
  );
}
