import type { Offer } from '@sales-proposal/core';
import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Field, type FieldProps, movesOnTo } from '@/components/ui/Field';
import { useWizard, useWizardState } from '@/stores/wizard';

type TextField = Extract<
  keyof Offer,
  `client${string}` | 'title' | 'location' | 'notes' | 'privateNotes' | 'terms' | 'versionNote'
>;

/** A ref for an input that takes the focus whenever the wizard asks for this field. */
export function useFocusRequest(field: string): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const request = useWizardState(({ focus }) => (focus?.field === field ? focus : null));
  useEffect(() => {
    if (request) input.current?.focus();
  }, [request]);
  return input;
}

export function WizardField({ name, next, ...props }: FieldProps & { name: TextField; next?: TextField }) {
  const { dispatch, store } = useWizard();
  const value = useWizardState(({ offer }) => offer[name]);
  const error = useWizardState(({ problems }) => problems[name]);
  return (
    <Field
      ref={useFocusRequest(name)}
      value={value ?? ''}
      error={error}
      autoComplete="off"
      onChangeText={(text) => dispatch({ type: 'setDetails', details: { [name]: text } })}
      {...(next && movesOnTo(() => store.setState({ focus: { field: next } })))}
      {...props}
    />
  );
}
