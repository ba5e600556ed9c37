import { randomUUID } from 'node:crypto';
import {
  contentProblems,
  LINE_DEFAULTS,
  type ProposalContent,
  type ProposalInput,
} from '@sales-proposal/core';
import { refuseProblems } from '../http/refusal';

/** Lays a request's fields over existing content, and refuses a result that no proposal may hold. */
export function mergeInput(base: ProposalContent, input: ProposalInput): ProposalContent {
  const { clientName, title, lines, ...rest } = { ...base, ...input };
  const content = {
    ...rest,
    clientName: clientName ?? '',
    title: title ?? '',
    lines: lines.map((line) => ({ ...LINE_DEFAULTS, ...line, id: line.id ?? randomUUID() })),
  };
  refuseProblems(contentProblems(content));
  return content;
}
