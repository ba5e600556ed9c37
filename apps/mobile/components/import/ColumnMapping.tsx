import {
  columnLetters,
  NO_COLUMN,
  PRICE_LIST_FIELDS,
  type PriceListField,
  type PriceListQuery,
  type PriceListQuestion,
  withAnswer,
} from '@sales-proposal/core';
import { partition } from 'es-toolkit';
import { t } from 'i18next';
import { showMenu } from '@/components/sheets/menu';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import type { Source } from '@/hooks/use-price-list';

export const FIELD_LABELS = {
  name: 'service.name',
  unitPrice: 'service.price',
  unitLabel: 'service.unit',
  description: 'service.description',
  category: 'import.category',
  unitCost: 'import.cost',
} as const;

/** How the list was read: its sheet, its columns and the answers given, each of which can be changed. */
export function ColumnMapping({
  source: { list, query },
  onRemap,
}: {
  source: Source;
  onRemap: (query: PriceListQuery) => unknown;
}) {
  const { columns, mapping, sheets, sheet } = list;
  // The first table's price has a chip of its own.
  const answered = list.questions?.filter(({ table }) => table !== 0) ?? [];
  if (columns.length + answered.length === 0 && sheets.length < 2) return null;

  const nameOf = (index: number) =>
    index === NO_COLUMN
      ? t('import.noColumn')
      : (columns.find((column) => column.index === index)?.heading ??
        t('import.column', { letter: columnLetters(index) }));
  const columnOf = (field: PriceListField) => mapping[field] ?? NO_COLUMN;
  const [fields, unused] = partition(
    columns.length > 0 ? PRICE_LIST_FIELDS : [],
    (field) => mapping[field] !== null || field === 'name' || field === 'unitPrice',
  );

  /** The other fields keep their columns, except one that the chosen column is taken from. */
  function assign(chosen: PriceListField, index: number) {
    const others = PRICE_LIST_FIELDS.map(
      (field) => [field, columnOf(field) === index ? NO_COLUMN : columnOf(field)] as const,
    );
    // Another column of prices may have another tax.
    const tax = chosen === 'unitPrice' ? undefined : query.tax;
    return onRemap({ ...query, ...Object.fromEntries(others), [chosen]: index, tax });
  }

  const chooseColumn = (field: PriceListField) =>
    showMenu(
      { title: t(FIELD_LABELS[field]) },
      [...columns, { index: NO_COLUMN, sample: '' }].map(({ index, sample }) => ({
        label: nameOf(index),
        detail: sample,
        selected: index === columnOf(field),
        onPress: () => assign(field, index),
      })),
    );

  const chooseUnused = () =>
    showMenu(
      { title: t('import.otherColumns') },
      unused.map((field) => ({ label: t(FIELD_LABELS[field]), onPress: () => chooseColumn(field) })),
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

  const answerAgain = (question: PriceListQuestion) =>
    showMenu(
      { title: question.text, titleIsTyped: true },
      question.options.map(({ value, label, samples }) => ({
        label,
        detail: samples.join('  ·  '),
        selected: value === question.answer,
        onPress: () => onRemap(withAnswer(query, question, value)),
      })),
    );

  function answerLabel({ kind, options, answer, picture }: PriceListQuestion) {
    const label = options.find(({ value }) => value === answer)?.label ?? '';
    return kind === 'price'
      ? `${t('import.tablePrice', { number: picture.rows[0]?.line })}: ${label}`
      : label;
  }

  return (
    <Section title={t('import.columns')}>
      <Row wrap>
        {sheets.length > 1 && (
          <Chip opensSheet label={`${t('import.sheet')}: ${sheets[sheet]}`} onPress={chooseSheet} />
        )}
        {fields.map((field) => (
          <Chip
            key={field}
            opensSheet
            label={`${t(FIELD_LABELS[field])}: ${nameOf(columnOf(field))}`}
            onPress={() => chooseColumn(field)}
          />
        ))}
        {unused.length > 0 && columns.length > 2 && (
          <Chip icon="plus" label={t('import.otherColumns')} onPress={chooseUnused} />
        )}
        {answered.map((question) => (
          <Chip
            key={`${question.kind}/${question.table}`}
            opensSheet
            label={answerLabel(question)}
            onPress={() => answerAgain(question)}
          />
        ))}
      </Row>
    </Section>
  );
}
