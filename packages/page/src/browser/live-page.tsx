import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import { asServed, type Chosen, type PageData, writeDates } from '../page-data';
import type { EditSummary } from '../view/controls';
import { describeChanges } from '../view/describe-changes';
import type { Album } from '../view/photo';
import { ProposalView } from '../view/proposal-view';
import { Signed, Unavailable } from './endings';
import { checkOnReturn } from './history';
import type { EarlyInput } from './read-page';
import type { Outcome } from './signing/send-signing';
import { useSignForm } from './signing/use-sign-form';
import { watchLines } from './tracking/attention';
import type { Visit } from './tracking/visit';
import { useChoices } from './use-choices';
import { Viewer } from './viewer';
import { revealPhotos } from './viewport';

interface Props {
  data: PageData;
  served: Chosen;
  /** Null in the preview. */
  visit: Visit | null;
  early: EarlyInput | null;
}

/** Only for dates that change while the page is open. Core's formatDate would double the script's size. */
const formatChangedDate = (date: string, locale: string) =>
  new Date(date).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });

export function LivePage({ data, served, visit, early }: Props) {
  const [album, setAlbum] = useState<Album | null>(null);
  const { chosen, overLimit, controls: lines, adopt } = useChoices(served, visit, early, setAlbum);
  const [dates, setDates] = useState(data.dates);
  const [changes, setChanges] = useState<EditSummary | null>(null);
  const [ending, setEnding] = useState<Outcome | null>(null);
  const page = { ...data, ...chosen, dates };
  const { proposal } = page;

  const sign = useSignForm(page, visit, (outcome) => {
    if (outcome.kind !== 'changed') {
      visit?.end();
      return setEnding(outcome);
    }
    // The page carries one language, so it keeps it until the next load.
    const next = adopt(asServed({ ...outcome.proposal, locale: proposal.locale }));
    const nextDates = writeDates(next.proposal, next.breakdown, formatChangedDate);
    setChanges(describeChanges(page, { ...next, dates: nextDates }, data.words));
    setDates(nextDates);
  });

  useLayoutEffect(() => {
    if (!visit) return;
    const onGone = () => setEnding({ kind: 'unavailable' });
    visit.whenGone(onGone);
    checkOnReturn(proposal.revision, onGone);
  }, []);

  useEffect(
    () => (visit && !ending ? watchLines(proposal.lines, visit.viewed) : undefined),
    [proposal.revision, ending],
  );

  useEffect(revealPhotos, [proposal]);

  if (ending?.kind === 'signed') return <Signed {...page} receipt={ending.receipt} isKept={ending.isKept} />;
  if (ending) return <Unavailable {...data} />;
  return (
    <>
      <ProposalView {...page} controls={{ lines, sign, changes, overLimit }} />
      {album && <Viewer album={album} words={data.words} onClosed={() => setAlbum(null)} />}
    </>
  );
}
