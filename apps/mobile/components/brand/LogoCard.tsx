import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { UploadNotice } from '@/components/images/UploadNotice';
import { useImagePicker } from '@/components/images/use-image-picker';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useImage } from '@/hooks/images';
import { LogoTile } from './LogoTile';

export function LogoCard({ id, onChange }: { id: string | null; onChange: (id: string | null) => void }) {
  const logo = useImage(id, 'large');
  const { pick, status } = useImagePicker('logo');

  return (
    <Card style={styles.card}>
      <Row gap={12}>
        {logo ? (
          <LogoTile logo={logo} height={44} maxWidth={56} />
        ) : (
          <Icon name="image" size={24} tone="secondary" />
        )}
        <Column grow>
          <Text variant="strong">{t('brand.logo')}</Text>
          {!id && <Text variant="small">{t('brand.logoHint')}</Text>}
        </Column>
        <Row gap={0}>
          <Chip
            slow
            label={t(id ? 'common.change' : 'common.add')}
            aria-label={t(id ? 'brand.changeLogo' : 'brand.addLogo')}
            onPress={() => pick(1, onChange)}
          />
          {id && (
            <IconButton
              kind="bare"
              icon="trash-2"
              label={t('brand.removeLogo')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Row>
      {status}
      {id && <UploadNotice among={[id]} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12, paddingRight: 10 } });
