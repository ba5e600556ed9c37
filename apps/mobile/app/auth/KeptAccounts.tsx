import { t } from 'i18next';
import { useEffect } from 'react';
import { confirm } from '@/components/sheets/confirm';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/lib/feedback/toasts';
import { apiUrl } from '@/lib/platform/host';
import {
  dismissErased,
  eraseKept,
  keepAskingAboutKept,
  type KeptAccount,
  useDepartures,
} from '@/stores/departures';

function KeptNotice({ account }: { account: KeptAccount }) {
  const { providerId, email, hasUnsentWork } = account;
  const standing = useDepartures(({ standings }) => standings[providerId] ?? 'exists');

  async function remove() {
    const risks = [
      hasUnsentWork && t('kept.unsentIsLost'),
      standing === 'unknown' && t('kept.mayBeLastCopy'),
    ];
    const text = [t('kept.removeText', { email }), ...risks].filter(Boolean).join(' ');
    if (!(await confirm({ title: t('kept.removeTitle'), text, yes: t('kept.removeYes'), destructive: true })))
      return;
    await eraseKept(account);
    toast(t('kept.removed'));
  }

  const state = standing === 'exists' && hasUnsentWork ? 'unsent' : standing;
  return (
    <Notice
      kind={standing === 'exists' ? 'info' : 'warning'}
      icon="hard-drive"
      message={t(`kept.${state}`, { email, server: new URL(apiUrl()).host })}
    >
      <Chip label={t('kept.remove')} onPress={remove} />
    </Notice>
  );
}

/** Says whose data this phone still holds and why, and which deleted accounts it has just erased. */
export function KeptAccounts() {
  const { kept, erased } = useDepartures();
  useEffect(() => keepAskingAboutKept(), []);
  return (
    <>
      {kept.map((account) => (
        <KeptNotice key={account.providerId} account={account} />
      ))}
      {erased.length > 0 && (
        <Notice icon="trash-2" message={erased.map((email) => t('kept.erased', { email })).join('\n')}>
          <IconButton kind="bare" icon="x" label={t('common.close')} onPress={dismissErased} />
        </Notice>
      )}
    </>
  );
}
