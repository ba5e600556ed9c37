import { z } from 'zod';
import * as field from './fields';

export const EVENT_TYPES = ['opened', 'line_viewed', 'selection_changed', 'authorised'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const viewEventSchema = z.object({
  id: field.id,
  proposalId: field.id,
  position: z.int().describe("Counts from 1 within the proposal. It also serves as the list's cursor."),
  type: z.enum(EVENT_TYPES),
  sessionId: z.string(),
  lineId: field.id.nullable(),
  lineName: z.string().nullable(),
  change: z.enum(['added', 'removed', 'quantity']).nullable(),
  selected: z.boolean().nullable(),
  quantity: field.quantity.nullable(),
  occurredAt: field.instant,
});
export type ViewEvent = z.infer<typeof viewEventSchema>;
