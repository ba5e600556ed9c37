import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { pickLogo } from '@/lib/brand/pick-logo';
import { describeError } from '@/lib/describe-error';
import type { Logo } from '@/lib/sync/change';
import { LogoTile } from './LogoTile';

export function LogoCard({ logo, onChange }: { logo: Logo | null; onChange: (logo: Logo | null) => void }) {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<{ denied?: boolean; message?: string }>({});

  async function choose() {
    try {
      const picked = await pickLogo();
      setTrouble({ denied: picked === 'denied' });
      if (picked && picked !== 'denied') onChange(picked);
    } catch (error) {
      setTrouble({ message: describeError(error) });
    }
  }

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
          {!logo && <Text variant="small">{t('brand.logoHint')}</Text>}
        </Column>
        <Row gap={0}>
          <Chip
            slow
            label={t(logo ? 'common.change' : 'common.add')}
            aria-label={t(logo ? 'brand.changeLogo' : 'brand.addLogo')}
            onPress={choose}
          />
          {logo && (
            <IconButton
              kind="bare"
              icon="trash-2"
              label={t('brand.removeLogo')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Row>
      <FieldError message={trouble.message} />
      {trouble.denied && <PermissionNotice icon="image" message={t('brand.photosDenied')} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12, paddingRight: 10 } });
