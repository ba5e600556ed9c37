import { t } from 'i18next';
import type { ReactNode } from 'react';
import { PillButton } from '@/components/ui/PillButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type OpenSheet, showSheet, useSheets } from '@/lib/feedback/sheets';

interface Question {
  title: string;
  text: string;
  yes: string;
  no?: string;
  destructive?: boolean;
  details?: ReactNode;
}

/** Gives true or false for the two buttons, and undefined if the sheet was dismissed. */
export const confirm = ({ title, text, yes, no = t('common.notNow'), destructive, details }: Question) =>
  showSheet<boolean>({ title }, (close) => (
    <>
      <Text tone="secondary">{text}</Text>
      {details}
      <Column gap={10}>
        <PillButton kind={destructive ? 'danger' : 'main'} label={yes} onPress={() => close(true)} />
        <PillButton kind="quiet" label={no} onPress={() => close(false)} />
      </Column>
    </>
  ));

export const confirmDiscard = () =>
  confirm({
    title: t('common.leaveTitle'),
    text: t('common.leaveText'),
    yes: t('common.discard'),
    no: t('common.keepEditing'),
    destructive: true,
  });

export async function closeAfterAsking({ hasChanges, dismiss }: OpenSheet) {
  if (!hasChanges || (await confirmDiscard())) dismiss();
}

/** Makes going back close the top sheet instead of the screen under it. */
export function closeSheetInstead(leaving: { preventDefault: () => void }) {
  const top = useSheets.getState().stack.at(-1);
  if (!top) return;
  leaving.preventDefault();
  void closeAfterAsking(top);
}
