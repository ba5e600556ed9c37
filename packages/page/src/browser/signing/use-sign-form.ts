import { cleanContact, type Signing, stateSelection } from '@sales-proposal/core';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { Chosen, PageData } from '../../page-data';
import type { SignControls, SignField, SignProblems } from '../../view/controls';
import { ownCopyKey } from '../own-copy';
import type { Visit } from '../tracking/visit';
import { checkSigning, nameProblem } from './check-signing';
import { createPad, type Pad } from './pad';
import { type Outcome, sendSigning } from './send-signing';
import { fitToLimits } from './strokes';
import { typedSignature } from './typed-signature';
import { useFormJump } from './use-form-jump';
import { useHold } from './use-hold';

const FIELD_ORDER: SignField[] = ['signerName', 'signerEmail', 'strokes'];
/** How long a signature waits for the visit's last events, which belong before it in the timeline. */
const EVENTS_HEAD_START_MS = 1000;

export function useSignForm(
  { proposal, selection, breakdown, words }: PageData & Chosen,
  visit: Visit | null,
  onOutcome: (outcome: Outcome) => void,
): SignControls {
  const formRef = useRef<HTMLFormElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pad = useRef<Pad>(null);
  const [problems, setProblems] = useState<SignProblems>({});
  const [hasInk, setHasInk] = useState(false);
  const [sending, setSending] = useState(false);
  const { isHeld, hold } = useHold();
  const isSignatureTyped = useRef(false);

  const elementOf = (field: SignField) => formRef.current?.querySelector<HTMLInputElement>(`#${field}`);
  const typedIn = (field: SignField) => elementOf(field)?.value.trim() ?? '';
  const clearProblem = (field: SignField) =>
    setProblems((shown) => (shown[field] ? { ...shown, [field]: undefined } : shown));

  useLayoutEffect(() => {
    if (!visit || !canvasRef.current) return;
    pad.current = createPad(canvasRef.current, (strokes) => {
      setHasInk(strokes.length > 0);
      clearProblem('strokes');
    });
  }, []);

  function show(found: SignProblems) {
    setProblems(found);
    const first = FIELD_ORDER.find((field) => found[field]);
    if (first) elementOf(first)?.focus();
  }

  function writeName() {
    isSignatureTyped.current = true;
    pad.current?.replace(fitToLimits(typedSignature(typedIn('signerName'))));
  }

  function onUseTypedName() {
    const signerName = nameProblem(typedIn('signerName'), words);
    if (signerName) show({ ...problems, signerName });
    else writeName();
  }

  const readForm = () => ({
    signerName: typedIn('signerName'),
    signerEmail: cleanContact(typedIn('signerEmail')).trim(),
    strokes: fitToLimits(pad.current?.signature() ?? []),
    ...stateSelection(proposal, selection),
  });
  const isFilled = () => !Object.values(checkSigning(readForm(), words)).some(Boolean);

  async function submit({ sessionId, flush }: Visit) {
    const mistyped = document.querySelector<HTMLElement>('.stepper [aria-invalid]');
    if (mistyped) return mistyped.focus();
    const { revision } = proposal;
    const signing: Signing = { ...readForm(), sessionId, expectedTotal: breakdown.total, revision };
    show(checkSigning(signing, words));
    if (!isFilled()) return;

    setSending(true);
    await Promise.race([flush(), new Promise((resolve) => setTimeout(resolve, EVENTS_HEAD_START_MS))]);
    const reply = await sendSigning({ ...signing, copyKey: ownCopyKey() }, words);
    setSending(false);
    if (reply.kind === 'changed') hold();
    if (reply.kind === 'refused') show(reply.problems);
    else onOutcome(reply);
  }

  const hasLines = breakdown.lines.some(({ selected }) => selected);
  return {
    ...useFormJump(formRef, isFilled),
    formRef,
    canvasRef,
    problems: hasLines && problems.form === words.linesMissing ? { ...problems, form: undefined } : problems,
    hasInk,
    sending,
    isHeld,
    onEdit(field) {
      clearProblem(field);
      if (field === 'signerName' && isSignatureTyped.current) writeName();
    },
    onUseTypedName,
    onClear() {
      isSignatureTyped.current = false;
      pad.current?.replace([]);
    },
    onSubmit(event) {
      event.preventDefault();
      if (isHeld) hold();
      else if (visit && !sending) void submit(visit);
    },
  };
}
