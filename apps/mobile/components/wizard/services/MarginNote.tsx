import { formatShare, type Margin } from '@sales-proposal/core';
import { t } from 'i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function MarginNote({ margin }: { margin: Margin | null }) {
  if (margin?.isLoss)
    return (
      <Row gap={4}>
        <Icon name="alert-triangle" size={13} tone="error" />
        <Text variant="small" tone="error">
          {t('costs.loss')}
        </Text>
      </Row>
    );
  if (!margin || margin.share === null) return null;
  return <Text variant="small">{t('costs.margin', { share: formatShare(margin.share) })}</Text>;
}
