import { blankOffer, initialSelection, type Offer, price, type Proposal } from '@sales-proposal/core';
import { Mutex } from 'async-mutex';
import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import { describeError } from '@/lib/describe-error';
import { buzz } from '@/lib/feedback/haptics';
import { raiseShield } from '@/lib/feedback/shield';
import { toast } from '@/lib/feedback/toasts';
import { currentLocale } from '@/lib/i18n';
import { type Client, knownClient } from '@/lib/proposals/clients';
import { beginEditing, type Editing } from '@/lib/proposals/editing';
import { applyEdit, type WizardAction } from '@/lib/proposals/pricing-actions';
import { type Mistyped, NO_TYPING, type SheetText, withMistyped } from '@/lib/proposals/typing';
import { findProblems, stepOf, STEPS } from '@/lib/proposals/wizard-steps';
import { currentProvider, workspace } from './account';

/** The offer with its figures as the client would first find them. */
const figuresOf = (offer: Offer) => ({ offer, breakdown: price(offer, initialSelection(offer)) });

const initialState = ({ offer, step, typing, isSent }: Editing) => ({
  ...figuresOf(offer),
  step,
  typing,
  isSent,
  saving: 'untouched' as 'untouched' | 'saving' | 'saved' | 'failed',
  /** By path, the problems that have stopped the provider and are not yet mended. */
  problems: {} as Record<string, string>,
  /** A new object each time a field should take the focus. */
  focus: null as { field: string } | null,
  /** The client's page fills the screen. */
  isPreviewing: false,
});

export type WizardState = ReturnType<typeof initialState>;

function createWizard(id: string, editing: Editing) {
  const store = createStore(() => initialState(editing));
  const { getState, setState } = store;
  const turn = new Mutex();
  let unsaved = false;
  let untypedClient: Client = editing.offer;

  const currentProblems = () =>
    Object.entries(findProblems(getState().offer, getState().typing, workspace().now()));

  /** Changes the state and saves it at once. Keystrokes that arrive during a save are taken together by the next. */
  function save(changes: Partial<WizardState>) {
    unsaved = true;
    setState({ ...changes, saving: 'saving' });
    const shown = getState().problems;
    if (Object.keys(shown).length > 0)
      setState({ problems: Object.fromEntries(currentProblems().filter(([field]) => field in shown)) });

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

  /** Makes an edit, or gives the reason why no proposal may hold its result. */
  function tryEdit(action: WizardAction) {
    const next = applyEdit(getState(), action, currentLocale());
    if ('refusal' in next) return next.refusal;
    save({ ...figuresOf(next.offer), typing: next.typing });
    return undefined;
  }

  /** Says whether the edit was made. If not, it tells the provider why. */
  function dispatch(action: WizardAction) {
    const refusal = tryEdit(action);
    if (refusal) toast(refusal, { kind: 'error' });
    return !refusal;
  }

  /** Stops at the first problem in the fields that matter, and shows it. Says whether there was none. */
  function isClearOf(matters: (field: string) => boolean) {
    const blocking = currentProblems()
      .filter(([field]) => matters(field))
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

  const isClearUpTo = (target: number) => isClearOf((field) => stepOf(field) < target);

  /** Does nothing if the way has cleared meanwhile, so that a double tap makes one draft. */
  const keepAsNewDraft = () =>
    turn.runExclusive(async () => {
      if (!(await editing.obstacle())) return;
      save({ ...figuresOf(await editing.moveToNewDraft(getState())), isSent: false });
    });

  return {
    id,
    store,
    tryEdit,
    dispatch,
    isClearOf,
    obstacle: editing.obstacle,
    keepAsNewDraft,

    keepMistyped: (path: string, entry: Mistyped | null) => {
      const { typing } = getState();
      if (entry || path in typing.mistyped) save({ typing: withMistyped(typing, path, entry) });
    },

    /** Gives mistyped text the path that its field now has. Null drops it. */
    moveMistyped: (pathNow: (path: string) => string | null) => {
      const { typing } = getState();
      const moved = Object.entries(typing.mistyped).flatMap(([path, entry]) => {
        const now = pathNow(path);
        return now === null ? [] : [[now, entry] as const];
      });
      save({ typing: { ...typing, mistyped: Object.fromEntries(moved) } });
    },

    keepSheetText: (sheet: SheetText | null) => {
      const { typing } = getState();
      if (sheet !== typing.sheet) save({ typing: { ...typing, sheet } });
    },

    pickClientOf: async (proposal: Proposal) => {
      // The name does not wait for the contacts to be read, so that the next tap can already go on.
      dispatch({ type: 'setDetails', details: { clientName: proposal.offer.clientName } });
      const client = await knownClient(workspace(), proposal, id);
      dispatch({ type: 'pickClient', client, untyped: untypedClient });
      untypedClient = client;
    },

    goTo: (step: number) => {
      if (step === getState().step || (step > getState().step && !isClearUpTo(step))) return;
      raiseShield();
      save({ step, focus: null });
    },

    /** Gives the proposal's id, or null if something must be fixed first. */
    finish: async () => {
      if (!isClearUpTo(STEPS.length)) return null;
      if ((await editing.obstacle()) === 'deleted') await keepAsNewDraft();
      return turn.runExclusive(() => editing.save(getState(), { finish: true }));
    },
  };
}

export type Wizard = ReturnType<typeof createWizard>;

export const openWizard = async (id: string) =>
  createWizard(id, await beginEditing(workspace(), id, blankOffer(currentProvider(), workspace().now())));

/** A wizard on an offer that is stored nowhere. Its caller reads the result from its store. */
export const scratchWizard = (offer: Offer) =>
  createWizard('', {
    offer,
    step: STEPS.indexOf('review'),
    typing: NO_TYPING,
    isSent: false,
    save: () => Promise.resolve(''),
    obstacle: () => Promise.resolve(null),
    moveToNewDraft: () => Promise.resolve(offer),
  });

export const WizardContext = createContext<Wizard | null>(null);

export function useWizard() {
  const wizard = use(WizardContext);
  if (!wizard) throw new Error('This belongs inside the wizard.');
  return wizard;
}

export const useWizardState = <Slice>(select: (state: WizardState) => Slice) =>
  useStore(useWizard().store, select);
