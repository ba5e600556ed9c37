import { StyleSheet } from 'react-native';
import { Photo } from '@/components/images/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { isBlank, isPictureField, valueInWords } from '@/lib/sync/field-words';

interface Props {
  caption: string;
  name: string;
  value: unknown;
  currency: string;
}

/** One value of a record's field, whole, under a caption. */
export function FieldValue({ caption, name, value, currency }: Props) {
  return (
    <Column gap={2} style={styles.value}>
      <Text variant="small">{caption}</Text>
      <Text tone={isBlank(value) ? 'secondary' : 'text'} selectable>
        {valueInWords(name, value, currency)}
      </Text>
      {isPictureField(name) && !isBlank(value) && (
        <Row wrap>
          {([value].flat() as string[]).map((id) => (
            <Photo key={id} id={id} size="small" style={styles.photo} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  photo: { width: 56, height: 56, borderRadius: RADIUS.field },
});
