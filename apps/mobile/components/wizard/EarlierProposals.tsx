import { formatMoney } from '@sales-proposal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchList } from '@/components/sheets/SearchList';
import { useProposalList } from '@/hooks/queries';

const SHOWN = 40;

/** Only proposals in the same currency, since prices are never carried from one currency to another. */
export function EarlierProposals({
  currency,
  exceptId,
  onPick,
}: {
  currency: string;
  exceptId: string;
  onPick: (id: string) => void;
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data } = useProposalList({ period: 'all', status: null, search, currency }, SHOWN);
  if (!data) return null;

  const options = data.rows
    .filter((row) => row.id !== exceptId)
    .map((row) => ({
      value: row.id,
      label: row.title || t('proposal.untitled'),
      detail: `${row.clientName} · ${formatMoney(row.total, currency)}`,
    }));
  return <SearchList options={options} search={search} onSearch={setSearch} onPick={onPick} />;
}
