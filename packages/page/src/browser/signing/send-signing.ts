import {
  type PublicProposal,
  type Receipt,
  type Signing,
  SIGNING_OUTCOME_HEADER,
} from '@sales-proposal/core';
import type { SignProblems } from '../../view/controls';
import type { Words } from '../../words';
import { bodyOf, post, type HttpReply } from '../request';

export type Outcome =
  | { kind: 'signed'; receipt: Receipt; isKept: boolean }
  | { kind: 'changed'; proposal: PublicProposal }
  | { kind: 'unavailable' };

interface Refusal {
  kind: 'refused';
  problems: SignProblems;
}

export function readSigningReply({ status, text, headers }: HttpReply, words: Words): Outcome | Refusal {
  const body = bodyOf<Receipt & { proposal: PublicProposal }>(text);
  const isKept = headers?.get(SIGNING_OUTCOME_HEADER) !== 'discarded';
  if (status === 200 && body.signedAt) return { kind: 'signed', receipt: body as Receipt, isKept };
  if (status === 409 && body.proposal) return { kind: 'changed', proposal: body.proposal };
  if (status === 410) return { kind: 'unavailable' };

  const { signerName, signerEmail, strokes, ...elsewhere } = body.fields ?? {};
  const form = Object.values(elsewhere)[0] ?? body.message ?? words.sendFailed;
  return { kind: 'refused', problems: { signerName, signerEmail, strokes, form } };
}

export const sendSigning = async (signing: Signing, words: Words) =>
  readSigningReply(await post('/authorise', signing), words);
