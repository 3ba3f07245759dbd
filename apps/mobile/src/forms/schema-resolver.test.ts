import * as v from 'valibot';
import { createSchemaResolver } from './schema-resolver';

const NameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('Enter a name'), v.minLength(2, 'Enter a longer name'));
const resolver = createSchemaResolver(v.object({ child: v.object({ name: NameSchema }) }));

function resolveName(name: string) {
  return resolver({ child: { name } }, undefined, { fields: {}, shouldUseNativeValidation: false });
}

test("valid values resolve to the schema's output", () => {
  expect(resolveName(' Mai ')).toEqual({ values: { child: { name: 'Mai' } }, errors: {} });
});

test('an invalid field gets its first issue, nested at its path', () => {
  expect(resolveName(' ')).toMatchObject({ errors: { child: { name: { message: 'Enter a name' } } } });
});
