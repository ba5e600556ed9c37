import {
  blankContent,
  chosenLines,
  computeTotals,
  exceedsTotalLimit,
  LIMITS,
  type LineContent,
  parsePercent,
  type ProposalContent,
  withInitialChoices,
} from '@sales-proposal/core';
import { Mutex } from 'async-mutex';
import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import { describeError } from '@/lib/describe-error';
import { buzz } from '@/lib/feedback/haptics';
import { raiseShield } from '@/lib/feedback/shield';
import { toast } from '@/lib/feedback/toasts';
import { problemText } from '@/lib/i18n';
import { beginEditing, type Editing } from '@/lib/proposals/editing';
import { findProblems, type RateField, stepOf, STEPS } from '@/lib/proposals/wizard-steps';
import { percentText } from '@/lib/typed-fields';
import { currentProvider, workspace } from './account';

/** The content with what the client would first find chosen, and its totals. */
function figuresOf(content: ProposalContent) {
  const chosen = chosenLines(withInitialChoices(content.lines));
  return { content, chosen, totals: computeTotals(chosen, content) };
}

const initialState = ({ content, step }: Editing) => ({
  ...figuresOf(content),
  step,
  saving: 'untouched' as 'untouched' | 'saving' | 'saved' | 'failed',
  typedRates: {
    discountRate: percentText(content.discountRate),
    depositRate: percentText(content.depositRate),
    taxRate: percentText(content.taxRate),
  },
  problems: {} as Record<string, string>,
  /** A new object each time a field should take the focus. */
  focus: null as { field: string } | null,
});

export type WizardState = ReturnType<typeof initialState>;

function createWizard(id: string, editing: Editing) {
  const store = createStore(() => initialState(editing));
  const { getState, setState } = store;
  const turn = new Mutex();
  let unsaved = false;

  /** Saves at once. Keystrokes that arrive during a save are taken together by the next. */
  function save() {
    unsaved = true;
    setState({ saving: 'saving' });
    void turn.runExclusive(async () => {
      if (!unsaved) return;
      unsaved = false;
      try {
        await editing.save(getState());
        if (!unsaved) setState({ saving: 'saved' });
      } catch (error) {
        setState({ saving: 'failed' });
        toast(describeError(error), { kind: 'error' });
      }
    });
  }

  const currentProblems = () =>
    Object.entries(findProblems(getState().content, getState().typedRates, workspace().now()));

  /** Says whether the change was taken. One that no proposal may hold is refused with a message. */
  function update(changes: Partial<ProposalContent>) {
    const next = figuresOf({ ...getState().content, ...changes });
    const refusal =
      next.content.lines.length > LIMITS.lines
        ? 'too_many_lines'
        : exceedsTotalLimit(next.totals) && 'total_too_large';
    if (refusal) {
      toast(problemText(refusal), { kind: 'error' });
      return false;
    }
    setState(next);
    const shown = getState().problems;
    if (Object.keys(shown).length > 0)
      setState({ problems: Object.fromEntries(currentProblems().filter(([field]) => field in shown)) });
    save();
    return true;
  }

  /** Stops at the first step before `target` that has a problem, and shows it. Says whether the way was clear. */
  function isClearUpTo(target: number) {
    const blocking = currentProblems()
      .filter(([field]) => stepOf(field) < target)
      .sort(([a], [b]) => stepOf(a) - stepOf(b));
    const field = blocking[0]?.[0];
    if (field === undefined) return true;
    const step = stepOf(field);
    buzz('error');
    setState({
      step,
      focus: { field },
      problems: Object.fromEntries(blocking.filter(([other]) => stepOf(other) === step)),
    });
    return false;
  }

  return {
    id,
    store,
    isSent: editing.isSent,
    update,
    updateLines: (change: (lines: LineContent[]) => LineContent[]) =>
      update({ lines: change(getState().content.lines) }),

    typeRate: (field: RateField, text: string) => {
      const parsed = parsePercent(text);
      // On the way to a refused "500", "50" was valid. That must not stay saved.
      if (!update({ [field]: parsed.problem ? editing.content[field] : parsed.rate })) return;
      const {
        typedRates,
        problems: { [field]: _mended, ...problems },
      } = getState();
      setState({
        typedRates: { ...typedRates, [field]: text },
        problems: parsed.problem ? { ...problems, [field]: problemText(parsed.problem) } : problems,
      });
    },

    goTo: (step: number) => {
      if (step === getState().step || (step > getState().step && !isClearUpTo(step))) return;
      raiseShield();
      setState({ step, focus: null });
      save();
    },

    /** Gives the proposal's id, or null if something must be fixed first. */
    finish: async () =>
      isClearUpTo(STEPS.length) ? turn.runExclusive(() => editing.save(getState(), { finish: true })) : null,
  };
}

export type Wizard = ReturnType<typeof createWizard>;

export const openWizard = async (id: string) =>
  createWizard(id, await beginEditing(workspace(), id, blankContent(currentProvider(), workspace().now())));

export const WizardContext = createContext<Wizard | null>(null);

export function useWizard() {
  const wizard = use(WizardContext);
  if (!wizard) throw new Error('This belongs inside the wizard.');
  return wizard;
}

export const useWizardState = <Slice>(select: (state: WizardState) => Slice) =>
  useStore(useWizard().store, select);
