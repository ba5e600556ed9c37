import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { Api } from '@/lib/api/api';
import { readSetting, writeSetting } from '@/lib/database/settings';
import { needingConnection } from '@/lib/describe-error';
import { queryClient } from '@/lib/query-client';
import { workspace } from './account';

const HAS_CODE = ['hasRecoveryCode'];
const HAS_DECLINED = ['declinedRecoveryCode'];

export const changePassword: Api['changePassword'] = (change) =>
  needingConnection(t('password.connect'), workspace().api.changePassword(change));

/** Undefined until the server has said. */
export const useHasRecoveryCode = () =>
  useQuery({
    queryKey: HAS_CODE,
    queryFn: async () => (await workspace().api.account()).hasRecoveryCode,
    refetchInterval: false,
  }).data;

export async function makeRecoveryCode(password: string) {
  const { code } = await needingConnection(t('recoveryCode.connect'), workspace().api.recoveryCode(password));
  queryClient.setQueryData(HAS_CODE, true);
  return code;
}

export const useHasDeclinedCode = () =>
  useQuery({
    queryKey: HAS_DECLINED,
    queryFn: async () => (await workspace().read((sql) => readSetting(sql, 'declinedRecoveryCode'))) ?? false,
    refetchInterval: false,
  }).data;

export async function declineRecoveryCode() {
  await workspace().write((transaction) => writeSetting(transaction, 'declinedRecoveryCode', true));
  queryClient.setQueryData(HAS_DECLINED, true);
}
