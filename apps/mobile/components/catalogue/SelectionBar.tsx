import type { Service } from '@sales-proposal/core';
import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { moveToCategory } from './category-actions';
import { reprice, setArchived } from './service-actions';

interface Props {
  selected: Service[];
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionBar({ selected, onSelectAll, onDone }: Props) {
  const disabled = selected.length === 0;
  return (
    <Row wrap>
      <Chip label={t('common.selectAll')} onPress={onSelectAll} />
      <Chip
        icon="percent"
        label={t('catalogue.reprice')}
        disabled={disabled}
        onPress={async () => (await reprice(selected)) && onDone()}
      />
      <Chip
        icon="folder"
        label={t('categories.move')}
        disabled={disabled}
        onPress={() => moveToCategory(selected, onDone)}
      />
      <Chip
        icon="archive"
        label={t('catalogue.archive')}
        disabled={disabled}
        onPress={() => setArchived(selected, true).then(onDone)}
      />
    </Row>
  );
}
