import { formatMoney } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { SearchList } from '@/components/sheets/SearchList';
import { useEarlierProposals } from '@/hooks/queries';

export function EarlierProposals({
  currency,
  exceptId,
  onPick,
}: {
  currency: string;
  exceptId: string;
  onPick: (id: string) => void;
}) {
  const [search, setSearch] = useState('');
  const { data } = useEarlierProposals(search, currency);
  if (!data) return null;

  const options = data
    .filter((row) => row.id !== exceptId)
    .map((row) => ({
      value: row.id,
      label: row.title || t('proposal.untitled'),
      detail: `${row.clientName} · ${formatMoney(row.total, currency)}`,
    }));
  return <SearchList options={options} search={search} onSearch={setSearch} onPick={onPick} />;
}
