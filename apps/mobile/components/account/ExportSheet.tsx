import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { describeError } from '@/lib/describe-error';
import { showSheet } from '@/lib/feedback/sheets';
import { useAccount } from '@/stores/account';
import { exportEverything } from '@/stores/export';

type Stage = { bytes: number } | { failure: string } | 'ready' | 'done';

/** Closing its sheet stops the download. */
export function ExportButton({ kind }: { kind?: 'quiet' }) {
  const hasUnsent = useAccount(({ waiting, refused }) => waiting + refused > 0);
  const [stage, setStage] = useState<Stage>('ready');
  const download = useRef<AbortController>(undefined);
  useEffect(() => () => download.current?.abort(), []);

  async function start() {
    download.current = new AbortController();
    const { signal } = download.current;
    setStage({ bytes: 0 });
    try {
      await exportEverything({ signal, onProgress: (bytes) => setStage({ bytes }) });
      setStage('done');
    } catch (error) {
      if (!signal.aborted) setStage({ failure: describeError(error) });
    }
  }

  return (
    <>
      {hasUnsent && <Notice kind="warning" message={t('accountExport.lacksUnsent')} />}
      <PillButton kind={kind} icon="download" label={t('accountExport.title')} onPress={start} />
      {stage === 'done' && <Notice icon="check" message={t('accountExport.done')} />}
      {typeof stage === 'object' &&
        ('failure' in stage ? (
          <Notice kind="error" message={stage.failure} />
        ) : (
          // The zip is made as it is sent, so nobody knows its size beforehand.
          <Text variant="small" centred>
            {t('accountExport.progress', { megabytes: (stage.bytes / 1e6).toFixed(1) })}
          </Text>
        ))}
    </>
  );
}

export const showExportSheet = () =>
  showSheet({ title: t('accountExport.title') }, () => (
    <>
      <Text tone="secondary">{t('accountExport.holds')}</Text>
      <ExportButton />
    </>
  ));
