import { z } from 'zod';

import { diceFor } from '../src/features/practice/dice';

const formats = {
  email: 'someone@example.com',
  date: '2027-01-06',
  'date-time': '2027-01-06T10:00:00.000Z',
};
const likelyStrings = [
  '2027-01',
  '1234567890',
  'Wool coat',
  'coat',
  'Europe/Paris',
  'https://example.com/x',
];

/**
 * Makes input that mostly passes a route's schema, so that it reaches the
 * handler. `idFor` chooses each id, given the name of its field.
 */
export function sampler(seed: string, idFor: (field: string) => string) {
  const dice = diceFor(seed);
  function sample(schema, field) {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return sample(dice.pick(choices), field);
    if ('const' in schema) return schema.const;
    if (schema.enum) return dice.pick(schema.enum);
    const {
      type,
      format,
      pattern,
      minimum = 0,
      maximum = 5000,
      minLength = 0,
    } = schema;
    if (type === 'object') {
      const fields = Object.entries(schema.properties ?? {})
        .filter(([name]) => schema.required?.includes(name) || dice.chance(0.3))
        .map(([name, inner]) => [name, sample(inner, name)]);
      return Object.fromEntries(fields);
    }
    if (type === 'array')
      return Array.from({ length: schema.minItems || 1 }, () =>
        sample(schema.items ?? {}, field),
      );
    if (type === 'boolean') return dice.chance(0.5);
    if (type === 'integer' || type === 'number')
      return dice.between(
        Math.max(minimum, 0),
        Math.min(maximum, Math.max(minimum, 5000)),
      );
    if (type !== 'string') return null;
    if (format === 'uuid' || /id$/i.test(field)) return idFor(field);
    const fitting = likelyStrings.filter(
      text => text.length >= minLength && new RegExp(pattern ?? '').test(text),
    );
    return (
      formats[format] ?? dice.pick(fitting.length > 0 ? fitting : likelyStrings)
    );
  }

  const schemas = new Map();
  const describe = schema => {
    if (!schemas.has(schema))
      schemas.set(
        schema,
        z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
      );
    return schemas.get(schema);
  };
  const part = schema => schema && sample(describe(schema), '');
  return route => ({
    // A path's id is of the kind that the segment before it names.
    params:
      route.params &&
      Object.fromEntries(
        Object.entries(describe(route.params).properties).map(
          ([name, schema]) => [
            name,
            sample(
              schema,
              name === 'id' ? `${/([\w-]+)\/:id/.exec(route.path)[1]}Id` : name,
            ),
          ],
        ),
      ),
    query: part(route.query),
    body: route.upload
      ? Buffer.from('Title,Price\nCoat,50\n')
      : part(route.body),
  });
}
