import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { describeError, isWorthRetrying, refusedFields } from '@/lib/describe-error';

/** Sends a form that needs the server's answer. A refused field gets its own error, and anything else is the `failure`. */
export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const [failure, setFailure] = useState<{ message: string; retry: boolean }>();
  const { run: submit, busy } = useSingleFlight(() =>
    form.handleSubmit(async (values) => {
      setFailure(undefined);
      try {
        await send(values);
      } catch (error) {
        const [name, message] =
          Object.entries(refusedFields(error)).find(([field]) => field in form.getValues()) ?? [];
        if (name) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
        else setFailure({ message: describeError(error), retry: isWorthRetrying(error) });
      }
    })(),
  );
  return { submit, busy, failure };
}
