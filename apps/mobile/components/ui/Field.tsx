import { characterCount, cleanContact, cleanText } from '@sales-proposal/core';
import { createContext, type ReactNode, type Ref, use, useId, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TYPEFACES } from '@/constants/fonts';
import { usePalette } from '@/hooks/use-palette';
import { SheetTextInput } from '@/lib/platform/keyboard';
import { FieldError, FieldFrame } from './FieldFrame';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A sheet needs its own kind of input, which tells it to rise with the keyboard. */
export const InSheetContext = createContext(false);

/** The count appears once this share of the limit is used. */
const NEAR_LIMIT = 0.8;

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Counted, never enforced by cutting: pasted text must not be lost. */
  limit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Pasted text shows as it will be saved. A password, hidden or revealed, is taken as it comes. */
function cleaned(text: string, { inputMode, secureTextEntry }: TextInputProps) {
  if (secureTextEntry !== undefined) return text;
  return inputMode === 'email' || inputMode === 'tel' ? cleanContact(text) : cleanText(text);
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  limit,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...props
}: FieldProps) {
  const palette = usePalette();
  const Input = use(InSheetContext) ? (SheetTextInput as unknown as typeof TextInput) : TextInput;
  const [focused, setFocused] = useState(false);
  // On iOS, autoFocus passes over selectTextOnFocus, so such a field is mounted with its text selected.
  const [startsSelected, setStartsSelected] = useState(
    Platform.OS === 'ios' && props.autoFocus && props.selectTextOnFocus,
  );
  const noteId = useId();
  const count = characterCount(props.value ?? '');

  return (
    <Column gap={6}>
      {!hideLabel && (
        <Row spread>
          <Text variant="label" aria-hidden>
            {label}
          </Text>
          {limit !== undefined && count >= limit * NEAR_LIMIT && (
            <Text variant="label" tone={count > limit ? 'error' : 'secondary'}>{`${count}/${limit}`}</Text>
          )}
        </Row>
      )}
      <FieldFrame focused={focused} invalid={Boolean(error)}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={(error ?? hint) && noteId}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.secondary}
          style={[styles.input, props.multiline && styles.multiline, { color: palette.text }, style]}
          selection={startsSelected ? { start: 0, end: props.value?.length ?? 0 } : undefined}
          onChangeText={(text) => onChangeText?.(cleaned(text, props))}
          onFocus={(event) => {
            setStartsSelected(false);
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </FieldFrame>
      {error ? (
        <FieldError id={noteId} message={error} />
      ) : hint ? (
        <Text id={noteId} variant="small">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Props that make the return key move on, with the keyboard staying up. */
export const movesOnTo = (next: () => void) =>
  ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: next }) as const;

export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;

const styles = StyleSheet.create({
  // Under 16, Safari zooms in on a focused field.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 8,
    paddingLeft: 0,
    paddingRight: 14,
    fontFamily: TYPEFACES.text,
    fontSize: 16,
  },
  multiline: { minHeight: 100, paddingVertical: 12, textAlignVertical: 'top' },
});
