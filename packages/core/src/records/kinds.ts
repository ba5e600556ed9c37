import { z } from 'zod';
import { markContentSchema } from '../deal/marks';
import { templateContentSchema } from '../offer/template';
import { flatProposalSchema } from '../proposal/flat';
import * as field from '../schemas/fields';
import { imageSchema } from '../schemas/image';
import { serviceContentSchema } from '../schemas/service';
import { inputForm } from './fields';
import { lineageField } from './lineage';
import { formatField } from './upgrade';

/** A record that is its content and no more. A save changes the fields that it names. */
const plainKind = <Plural extends string, Shape extends z.ZodRawShape>(
  plural: Plural,
  content: z.ZodObject<Shape>,
) => ({
  plural,
  content,
  change: inputForm(content),
  record: content.extend({ id: field.id, providerId: field.id, format: formatField, lineage: lineageField }),
});

export const PLAIN_KINDS = {
  service: plainKind('services', serviceContentSchema),
  template: plainKind('templates', templateContentSchema),
  mark: plainKind('marks', markContentSchema),
};

/** What a provider has many of. `plural` names a kind's routes and its list in the change feed. */
export const RECORD_KINDS = {
  ...PLAIN_KINDS,
  proposal: { plural: 'proposals' as const, record: flatProposalSchema },
  image: { plural: 'images' as const, record: imageSchema },
};

export type PlainKind = keyof typeof PLAIN_KINDS;
export type RecordKind = keyof typeof RECORD_KINDS;

export const PLAIN_KIND_NAMES = Object.keys(PLAIN_KINDS) as PlainKind[];
export const RECORD_KIND_NAMES = Object.keys(RECORD_KINDS) as RecordKind[];

export type ContentOf<Kind extends PlainKind> = z.infer<(typeof PLAIN_KINDS)[Kind]['content']>;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_KINDS)[Kind]['record']>;

export const serviceSchema = PLAIN_KINDS.service.record;
export type Service = RecordOf<'service'>;
export type Template = RecordOf<'template'>;
export type Mark = RecordOf<'mark'>;
