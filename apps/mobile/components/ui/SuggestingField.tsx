import { foldAll, searchMatcher } from '@sales-proposal/core';
import { type FieldValues, useController } from 'react-hook-form';
import { Chip } from './Chip';
import { FormField, type FormFieldProps } from './FormField';
import { Column, Row } from './Stack';

const SUGGESTED = 6;

/** A field with chips under it, which narrow as the provider types. */
export function SuggestingField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: FormFieldProps<Values, Output> & { suggestions: string[] }) {
  const { field } = useController({ control: props.control, name: props.name });
  const typed = (field.value as string | null) ?? '';
  const matches = searchMatcher(suggestions.includes(typed) ? '' : typed);
  return (
    <Column gap={4}>
      <FormField {...props} />
      <Row wrap>
        {suggestions
          .filter((text) => matches(foldAll(text)))
          .slice(0, SUGGESTED)
          .map((text) => (
            <Chip key={text} label={text} selected={text === typed} onPress={() => field.onChange(text)} />
          ))}
      </Row>
    </Column>
  );
}
