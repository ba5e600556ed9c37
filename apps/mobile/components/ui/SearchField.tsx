import { t } from 'i18next';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField(props: FieldProps & { value: string; onChangeText: (text: string) => void }) {
  return (
    <Field
      hideLabel
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" tone="secondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            kind="bare"
            icon="x"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
