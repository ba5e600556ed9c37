import {
  choiceOn,
  choose,
  exceedsTotalLimit,
  type Happening,
  HEADCOUNT,
  LIMITS,
  type Proposal,
  type Selection,
  subjectOf,
  type VisitEvent,
  type VisitReport,
  wasResetSince,
  withSelection,
} from '@sales-proposal/core';
import { isEqual } from 'es-toolkit';
import { isFirstReport } from '../changes/idempotency';
import type { Write } from '../changes/write';
import { loadEvents, saveWithEvents } from './event-log';

const choiceAbout = (selection: Selection, subject: string) =>
  subject === HEADCOUNT ? selection.headcount : selection.lines[subject];

type Step = { proposal: Proposal; happening: Happening } | null;

function applyChoice(before: Proposal, event: Extract<VisitEvent, { type: 'selection_changed' }>): Step {
  const { offer } = before;
  const subject = subjectOf(event);
  if (wasResetSince(before.resetAtRevision[subject], event.revision ?? before.revision)) return null;
  const selection = choose(offer, before.selection, event);
  if (!selection || isEqual(choiceAbout(selection, subject), choiceAbout(before.selection, subject)))
    return null;
  const proposal = withSelection(before, selection);
  if (exceedsTotalLimit(proposal.breakdown)) return null;

  const { type } = event;
  if ('headcount' in event) {
    const { headcount } = event;
    return {
      proposal,
      happening: { type, change: 'headcount', label: offer.headcount?.label ?? '', headcount },
    };
  }
  const line = offer.lines.find(({ id }) => id === subject);
  if (!line) return null;
  const choice = choiceOn(selection, line);
  const wasSelected = choiceOn(before.selection, line).selected;
  const change = choice.selected === wasSelected ? 'quantity' : choice.selected ? 'added' : 'removed';
  return { proposal, happening: { type, change, lineId: line.id, lineName: line.nameSnapshot, ...choice } };
}

/** An event that the offer does not allow is passed over, not refused: it may have been edited while the page stood open. */
function applyEvent(proposal: Proposal, event: VisitEvent): Step {
  if (event.type === 'opened') return { proposal, happening: event };
  if (event.type === 'selection_changed') return applyChoice(proposal, event);
  const line = proposal.offer.lines.find(({ id }) => id === event.lineId);
  if (!line) return null;
  const { reviewedLineIds: reviewed } = proposal;
  return {
    proposal: reviewed.includes(line.id)
      ? proposal
      : { ...proposal, reviewedLineIds: [...reviewed, line.id] },
    happening: { ...event, lineName: line.nameSnapshot },
  };
}

function choiceIn(happening: Happening) {
  if ('headcount' in happening) return happening.headcount;
  return 'selected' in happening && { selected: happening.selected, quantity: happening.quantity };
}

/** Stores a visitor's choices and logs what is new in this session. */
export async function recordVisit(
  write: Write,
  { proposal: before, sessionId, events }: VisitReport & { proposal: Proposal },
) {
  if (before.authorisedAt) return;
  let proposal = before;
  const applied = events.flatMap((event) => {
    const step = applyEvent(proposal, event);
    proposal = step?.proposal ?? proposal;
    return step?.happening ?? [];
  });

  const logged = await loadEvents(write, before.id, (query) => query.where('sessionId', '=', sessionId));
  const session: Happening[] = [...logged];
  for (const happening of applied) {
    const subject = subjectOf(happening);
    const previous = session.findLast(
      (other) => other.type === happening.type && subjectOf(other) === subject,
    );
    // The page sends a report again when it hears no answer. That leaves every choice as it found it.
    const isNewChoice =
      happening.type === 'selection_changed' &&
      (!isEqual(previous && choiceIn(previous), choiceIn(happening)) ||
        !isEqual(choiceAbout(proposal.selection, subject), choiceAbout(before.selection, subject)));
    if (!previous || isNewChoice) session.push(happening);
  }

  if (!before.firstViewedAt && applied.some(({ type }) => type === 'opened'))
    proposal = { ...proposal, firstViewedAt: write.now() };
  // A full log takes no more events, but the client's choices are still kept, and their visits counted.
  const room = Math.max(0, LIMITS.eventsPerProposal - before.eventCount);
  const happenings = session.slice(logged.length, logged.length + room);
  const isUnloggedVisit = session.slice(logged.length + room).some(({ type }) => type === 'opened');
  if (isUnloggedVisit && (await isFirstReport(write, `opened ${before.id} ${sessionId}`)))
    proposal = {
      ...proposal,
      openCount: proposal.openCount + 1,
      lastEventType: 'opened',
      lastEventAt: write.now(),
    };
  if (happenings.length > 0 || proposal !== before)
    await saveWithEvents(write, { proposal, sessionId, happenings });
}
