import { chosenLines, type Signing, totalsOf } from '@sales-proposal/core';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { PageData } from '../../page-data';
import type { SignControls, SignField, SignProblems } from '../../view/controls';
import type { Visit } from '../tracking/visit';
import { checkSigning, nameProblem } from './check-signing';
import { createPad, type Pad } from './pad';
import { type Outcome, sendSigning } from './send-signing';
import { fitToLimits } from './strokes';
import { typedSignature } from './typed-signature';
import { useFormJump } from './use-form-jump';

const FIELD_ORDER: SignField[] = ['signerName', 'signerEmail', 'strokes'];
/** How long a signature waits for the visit's last events, which belong before it in the timeline. */
const EVENTS_HEAD_START_MS = 1000;

export function useSignForm(
  { proposal, words }: PageData,
  visit: Visit | null,
  onOutcome: (outcome: Outcome) => void,
): SignControls {
  const formRef = useRef<HTMLFormElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pad = useRef<Pad>(null);
  const [problems, setProblems] = useState<SignProblems>({});
  const [hasInk, setHasInk] = useState(false);
  const [sending, setSending] = useState(false);

  const elementOf = (field: SignField) => formRef.current?.querySelector<HTMLInputElement>(`#${field}`);
  const typedIn = (field: SignField) => elementOf(field)?.value.trim() ?? '';
  const onEdit = (field: SignField) =>
    setProblems((shown) => (shown[field] ? { ...shown, [field]: undefined } : shown));

  useLayoutEffect(() => {
    if (!visit || !canvasRef.current) return;
    pad.current = createPad(canvasRef.current, (strokes) => {
      setHasInk(strokes.length > 0);
      onEdit('strokes');
    });
  }, []);

  function show(found: SignProblems) {
    setProblems(found);
    const first = FIELD_ORDER.find((field) => found[field]);
    if (first) elementOf(first)?.focus();
  }

  function onUseTypedName() {
    const signerName = nameProblem(typedIn('signerName'), words);
    if (signerName) show({ ...problems, signerName });
    else pad.current?.replace(fitToLimits(typedSignature(typedIn('signerName'))));
  }

  async function submit({ sessionId, flush }: Visit) {
    const signing: Signing = {
      sessionId,
      signerName: typedIn('signerName'),
      signerEmail: typedIn('signerEmail'),
      strokes: fitToLimits(pad.current?.strokes() ?? []),
      lines: chosenLines(proposal.lines).map(({ id, quantity }) => ({ id, quantity })),
      expectedTotal: totalsOf(proposal).total,
      revision: proposal.revision,
    };
    const found = checkSigning(signing, words);
    show(found);
    if (Object.values(found).some(Boolean)) return;

    setSending(true);
    await Promise.race([flush(), new Promise((resolve) => setTimeout(resolve, EVENTS_HEAD_START_MS))]);
    const reply = await sendSigning(signing, words);
    setSending(false);
    if (reply.kind === 'refused') show(reply.problems);
    else onOutcome(reply);
  }

  const hasLines = proposal.lines.some((line) => line.clientSelected);
  return {
    ...useFormJump(formRef),
    formRef,
    canvasRef,
    problems: hasLines && problems.form === words.linesMissing ? { ...problems, form: undefined } : problems,
    hasInk,
    sending,
    onEdit,
    onUseTypedName,
    onClear: () => pad.current?.replace([]),
    onSubmit(event) {
      event.preventDefault();
      if (visit && !sending) void submit(visit);
    },
  };
}
