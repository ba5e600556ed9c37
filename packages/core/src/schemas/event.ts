import { z } from 'zod';
import { replyContentSchema } from '../deal/schema';
import { formatField, upgrade } from '../records/upgrade';
import * as field from './fields';

const ofType = <Type extends string, Payload extends z.ZodRawShape>(type: Type, payload: Payload) =>
  z.object({ type: z.literal(type), ...payload });

const aboutLine = { lineId: field.id, lineName: z.string() };

/** What happened, with what each type has to tell. */
const happeningSchema = z.union([
  ofType('opened', {}),
  ofType('line_viewed', aboutLine),
  ofType('selection_changed', {
    ...aboutLine,
    change: z.enum(['added', 'removed', 'quantity']),
    selected: z.boolean(),
    quantity: field.quantity,
  }),
  ofType('selection_changed', {
    change: z.literal('headcount'),
    label: z.string(),
    headcount: field.quantity,
  }),
  ofType('authorised', {}),
  ofType('replied', {
    ...replyContentSchema.shape,
    lineId: field.id.nullable(),
    lineName: z.string().nullable(),
  }),
  // A visit after the link has expired.
  ofType('opened_late', {}),
]);
export type Happening = z.infer<typeof happeningSchema>;

export type EventType = Happening['type'];
export const EVENT_TYPES = [...new Set(happeningSchema.options.map(({ shape }) => shape.type.value))];

const occasionSchema = z.object({
  id: field.id,
  format: formatField,
  proposalId: field.id,
  position: z.int().describe("Counts from 1 within the proposal. It also serves as the list's cursor."),
  sessionId: z.string(),
  occurredAt: field.instant,
});

const viewEventSchema = z.union(happeningSchema.options.map(({ shape }) => occasionSchema.extend(shape)));
export type ViewEvent = z.infer<typeof occasionSchema> & Happening;

/** In HTTP every event has these, which are null where its type has no such thing. */
const flatEventFields = z.object({
  lineId: field.id.nullable(),
  lineName: z.string().nullable(),
  change: z.string().nullable(),
  selected: z.boolean().nullable(),
  quantity: field.quantity.nullable(),
});

export const flatEventSchema = z.looseObject({
  ...occasionSchema.shape,
  ...flatEventFields.shape,
  type: z.enum(EVENT_TYPES),
});
export type FlatEvent = z.infer<typeof flatEventSchema>;

export const toFlatEvent = (event: ViewEvent): FlatEvent => ({
  ...{ lineId: null, lineName: null, change: null, selected: null, quantity: null },
  ...event,
});

const knownEventSchema = viewEventSchema.optional().catch(undefined);

/** Gives nothing for an event of a type that only a later release knows. */
export const readEvent = (stored: unknown): ViewEvent | undefined =>
  upgrade('event', knownEventSchema, stored);
