import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ImportPreview } from '@/components/import/ImportPreview';
import { ImportStatus } from '@/components/import/ImportStatus';
import { RowsCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TopBar } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { forwardArrow, PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { usePriceList } from '@/hooks/use-price-list';

export function ImportScreen() {
  const { t } = useTranslation();
  const importer = usePriceList();
  const [pasted, setPasted] = useState('');
  const leave = useLeaveGuard(pasted !== '' || importer.list !== null);
  if (importer.list) return <ImportPreview importer={importer} list={importer.list} onDone={leave} />;

  return (
    <Screen
      footer={
        <>
          <ImportStatus importer={importer} />
          <PillButton
            label={t('import.preview')}
            trailing={forwardArrow}
            disabled={pasted.trim() === ''}
            onPress={() => importer.readText(pasted)}
          />
        </>
      }
    >
      <TopBar title={t('import.title')} />
      <ScreenScroll>
        <Text tone="secondary">{t('import.intro')}</Text>
        <RowsCard>
          <ListRow
            title={t('import.chooseFile')}
            detail={t('import.fileHint')}
            leading={<Icon name="file-text" size={22} />}
            trailing={<Icon name="chevron-right" />}
            onPress={importer.pickFile}
          />
        </RowsCard>
        <Field
          multiline
          label={t('import.paste')}
          hint={t('import.pasteHint')}
          placeholder={t('import.pastePlaceholder')}
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
          style={styles.paste}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ paste: { height: 190 } });
