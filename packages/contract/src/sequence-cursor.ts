import * as v from 'valibot';

/** The query of a list that is paged newest first. `cursor` is a row's `sequence`; the page holds the rows before it. */
export const SequencePageQuerySchema = v.object({
  cursor: v.optional(
    v.pipe(v.string(), v.regex(/^\d{1,15}$/, 'Expected the nextCursor of a page'), v.transform(Number)),
  ),
});
