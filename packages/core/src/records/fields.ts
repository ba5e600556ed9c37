// A field is declared once, in its record's schema: its type, limits, default and whether the public may see it.
// Every other form of the record is derived from that here.
import { mapValues, memoize, pick, pickBy } from 'es-toolkit';
import { z } from 'zod';

declare const PUBLIC: unique symbol;
type Public = { readonly [PUBLIC]: true };

const publicFields = new WeakSet<z.core.$ZodType>();

/** Lets anyone with a proposal's link see a field. It must wrap the whole declaration. */
export function isPublic<Field extends z.ZodType>(declared: Field) {
  const marked = declared.clone();
  publicFields.add(marked);
  return marked as Field & Public;
}

type PublicShape<Shape> = { [Name in keyof Shape as Shape[Name] extends Public ? Name : never]: Shape[Name] };

export const publicForm = <Shape extends z.ZodRawShape>({ shape }: z.ZodObject<Shape>) =>
  z.object(pickBy<z.ZodRawShape>(shape, (declared) => publicFields.has(declared)) as PublicShape<Shape>);

type BareShape<Shape> = {
  [Name in keyof Shape]: Shape[Name] extends z.ZodDefault<infer Inner>
    ? Inner
    : Extract<Shape[Name], z.core.SomeType>;
};

const withoutDefault = (declared: z.core.$ZodType) =>
  declared instanceof z.ZodDefault
    ? (declared.unwrap() as z.ZodType)
        .clone()
        .register(z.globalRegistry, { ...z.globalRegistry.get(declared) })
    : declared;

/** For a form, which states every field. */
export const withoutDefaults = <Shape extends z.ZodRawShape>({ shape }: z.ZodObject<Shape>) =>
  z.object(mapValues(shape, withoutDefault) as BareShape<Shape>);

/** What a save may hold. A field that it leaves out stays out, so that the stored value stands. */
export const inputForm = <Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>) =>
  withoutDefaults(schema).partial();

type Defaults<Shape> = {
  [Name in keyof Shape as Shape[Name] extends z.ZodDefault ? Name : never]: z.output<Shape[Name]>;
};

export const defaultsOf = <Shape extends z.ZodRawShape>({ shape }: z.ZodObject<Shape>) =>
  z.object(pickBy(shape, (declared) => declared instanceof z.ZodDefault)).parse({}) as Defaults<Shape>;

function typeOnly(declared: z.core.$ZodType): z.core.$ZodType {
  if (declared instanceof z.ZodObject)
    return z.object(mapValues<z.ZodRawShape, string, z.core.$ZodType>(declared.shape, typeOnly));
  if (declared instanceof z.ZodArray) return z.array(typeOnly(declared.element));
  if (declared instanceof z.ZodNullable) return z.nullable(typeOnly(declared.unwrap()));
  if (declared instanceof z.ZodOptional) return z.optional(typeOnly(declared.unwrap()));
  if (declared instanceof z.ZodDefault)
    return z._default(typeOnly(declared.unwrap()), () => declared.parse(undefined));
  if (declared instanceof z.ZodString || declared instanceof z.ZodStringFormat) return z.string();
  return declared instanceof z.ZodNumber ? z.number() : declared;
}

const rememberedTypeOnly = memoize(typeOnly);

/** Types and defaults without the limits: a phone also stores text that is half typed, or that the server refused. */
export const storedForm = <Schema extends z.ZodType>(schema: Schema) => rememberedTypeOnly(schema) as Schema;

/** Keeps the fields of `source` that a schema's shape names, without checking or changing them. */
export const pickFields = <Source extends object, Key extends keyof Source>(
  source: Source,
  shape: Record<Key, unknown>,
) => pick(source, Object.keys(shape) as Key[]);
