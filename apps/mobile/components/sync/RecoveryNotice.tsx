import { sortBy } from 'es-toolkit';
import { t } from 'i18next';
import { confirm } from '@/components/sheets/confirm';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRecoveryNotes } from '@/hooks/queries';
import { showSheet } from '@/lib/feedback/sheets';
import type { RecoveryNote } from '@/lib/sync/send-back';
import { discardLostCopy, forgetRecovery } from '@/stores/conflicts';

const SHOWN = 50;
const BY_WEIGHT = ['refused', 'signed_twice', 'signature', 'cancellation', 'content', 'deletion'] as const;

const gistOf = ({ outcome, what }: RecoveryNote) => (outcome === 'recovered' ? what : outcome);

function RecoverySheet({ onClose }: { onClose: () => void }) {
  const notes = sortBy(useRecoveryNotes().data ?? [], [(note) => BY_WEIGHT.indexOf(gistOf(note))]);

  async function discard(note: RecoveryNote) {
    const question = { title: t('sync.discardTitle'), text: t('sync.discardText'), yes: t('common.discard') };
    if (await confirm({ ...question, destructive: true })) await discardLostCopy(note);
  }

  return (
    <>
      {notes.slice(0, SHOWN).map((note) => (
        <Column key={note.id} gap={2}>
          <Text variant="label">{t(`sync.${note.kind}`)}</Text>
          {note.label !== '' && (
            <Text variant="strong" numberOfLines={2}>
              {note.label}
            </Text>
          )}
          <Text variant="small" tone={note.outcome === 'refused' ? 'error' : undefined}>
            {t(`recovery.${gistOf(note)}`)}
          </Text>
          {note.outcome === 'refused' && (
            <Row>
              <Chip label={t('common.discard')} onPress={() => discard(note)} />
            </Row>
          )}
        </Column>
      ))}
      {notes.length > SHOWN && (
        <Text tone="secondary">{t('recovery.more', { count: notes.length - SHOWN })}</Text>
      )}
      <PillButton label={t('recovery.understood')} onPress={() => forgetRecovery(notes).then(onClose)} />
    </>
  );
}

/** Tells that the server went back in time and what became of what it lost, until the provider has seen it. */
export function RecoveryNotice() {
  const notes = useRecoveryNotes().data ?? [];
  if (notes.length === 0) return null;
  const refused = notes.filter(({ outcome }) => outcome === 'refused').length;
  const open = () =>
    showSheet({ title: t('recovery.title') }, (close) => <RecoverySheet onClose={() => close()} />);
  return (
    <Notice
      kind={refused > 0 ? 'error' : 'info'}
      icon="rotate-ccw"
      message={
        refused > 0
          ? t('recovery.refused', { count: refused })
          : t('recovery.recovered', { count: notes.length })
      }
    >
      <Chip label={t('recovery.see')} onPress={open} />
    </Notice>
  );
}
