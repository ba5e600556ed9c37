import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from './SwitchRow';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  hint?: string;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
