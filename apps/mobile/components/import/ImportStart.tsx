import type { ImportChange } from '@sales-proposal/core';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { confirm } from '@/components/sheets/confirm';
import { RowsCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TopBar } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { forwardArrow, PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { PriceListImport } from '@/hooks/use-price-list';
import { attempt } from '@/lib/feedback/toasts';
import { readLastImport, undoLastImport } from '@/stores/imports';
import { ImportStatus } from './ImportStatus';

function LastImport() {
  const [changes, setChanges] = useState<ImportChange[]>();
  useEffect(() => void attempt(async () => setChanges(await readLastImport())), []);
  if (!changes) return null;

  async function undoAfterAsking() {
    const question = { title: t('import.undo'), text: t('import.undoText'), yes: t('common.undo') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await undoLastImport();
    setChanges(undefined);
  }

  const updated = changes.filter(({ before }) => before).length;
  return (
    <RowsCard>
      <ListRow
        title={t('import.undo')}
        detail={t('import.counts', { created: changes.length - updated, updated })}
        leading={<Icon name="rotate-ccw" size={22} />}
        onPress={undoAfterAsking}
      />
    </RowsCard>
  );
}

interface Props {
  importer: PriceListImport;
  pasted: string;
  onPaste: (text: string) => void;
}

export function ImportStart({ importer, pasted, onPaste }: Props) {
  const fileName = importer.source?.origin.fileName;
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
          {fileName !== undefined && (
            <ListRow
              title={t('import.resume', { name: fileName })}
              detail={t('import.resumeHint')}
              leading={<Icon name="check-square" size={22} />}
              trailing={<Icon name="chevron-right" />}
              onPress={() => importer.setIsOpen(true)}
            />
          )}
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
          onChangeText={onPaste}
          style={styles.paste}
        />
        <LastImport />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ paste: { height: 190 } });
