import * as v from 'valibot';

export const IdSchema = v.pipe(v.string(), v.uuid('Expected a UUID'), v.toLowerCase());

/** An instant in ISO 8601 UTC, as `Date.prototype.toISOString` formats it. */
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

/** The body of a 204 response. */
export const NoContentSchema = v.undefined();

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  /** The `cursor` query parameter of the next page, or null on the last page. */
  nextCursor: string | null;
}

export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, List<Item>> {
  return v.object({ items: v.array(itemSchema) });
}

export function createPageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}

export function createIntegerSchema(min: number, max: number, message?: string): v.GenericSchema<number> {
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}
