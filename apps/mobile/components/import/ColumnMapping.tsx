import {
  NO_COLUMN,
  PRICE_LIST_FIELDS,
  type PriceList,
  type PriceListField,
  type PriceListQuery,
} from '@sales-proposal/core';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/sheets/menu';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';

const LABELS = {
  name: 'service.name',
  unitPrice: 'service.price',
  unitLabel: 'service.unit',
  description: 'service.description',
} as const;

export function ColumnMapping({
  list: { columns, mapping, sheets, sheet },
  onRemap,
}: {
  list: PriceList;
  onRemap: (query: PriceListQuery) => unknown;
}) {
  const { t } = useTranslation();
  if (columns.length === 0 && sheets.length < 2) return null;

  const nameOf = (index: number) =>
    index === NO_COLUMN
      ? t('import.noColumn')
      : (columns.find((column) => column.index === index)?.heading ??
        t('import.column', { number: index + 1 }));
  const columnOf = (field: PriceListField) => mapping[field] ?? NO_COLUMN;

  /** The other fields keep their columns, except one that the chosen column is taken from. */
  function assign(chosen: PriceListField, index: number) {
    const others = PRICE_LIST_FIELDS.map(
      (field) => [field, columnOf(field) === index ? NO_COLUMN : columnOf(field)] as const,
    );
    return onRemap({ ...Object.fromEntries(others), [chosen]: index, ...(sheets.length > 0 && { sheet }) });
  }

  const chooseColumn = (field: PriceListField) =>
    showMenu(
      { title: t(LABELS[field]) },
      [...columns, { index: NO_COLUMN, sample: '' }].map(({ index, sample }) => ({
        label: nameOf(index),
        detail: sample,
        selected: index === columnOf(field),
        onPress: () => assign(field, index),
      })),
    );

  const chooseSheet = () =>
    showMenu(
      { title: t('import.sheet') },
      sheets.map((label, index) => ({
        label,
        selected: index === sheet,
        onPress: () => onRemap({ sheet: index }),
      })),
    );

  return (
    <Section title={t('import.columns')}>
      <Row wrap>
        {sheets.length > 1 && (
          <Chip opensSheet label={`${t('import.sheet')}: ${sheets[sheet]}`} onPress={chooseSheet} />
        )}
        {columns.length > 0 &&
          PRICE_LIST_FIELDS.map((field) => (
            <Chip
              key={field}
              opensSheet
              label={`${t(LABELS[field])}: ${nameOf(columnOf(field))}`}
              onPress={() => chooseColumn(field)}
            />
          ))}
      </Row>
    </Section>
  );
}
