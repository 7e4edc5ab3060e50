import { oddText } from '@lailo/dev/testing/odd-input.ts';
import fc from 'fast-check';

const mostly = (usual, odd) => fc.oneof({ weight: 19, arbitrary: usual }, odd);
const instants = mostly(
  fc.date({ min: new Date('2027-01-06'), max: new Date('2027-01-09'), noInvalidDate: true }),
  fc.date({ noInvalidDate: true }),
).map((date) => date.toISOString());

const USUALLY_ABSENT = { weight: 3, arbitrary: fc.constant(undefined) };

const FORMATS = {
  uuid: fc.uuid({ version: 4 }),
  'date-time': instants,
  date: instants.map((text) => text.slice(0, 10)),
};

function fitting(schema, name, context) {
  const { $ref, type, properties = {}, minimum = -1e6, maximum = 1e6 } = schema;
  const choices = schema.oneOf ?? schema.anyOf;
  if ($ref)
    return fitting(context.document.components.schemas[$ref.split('/').pop()], name, context);
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, name, context)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  const [, values] = context.known.find(([field]) => field.test(name)) ?? [];
  if (values) return fc.constantFrom(...values);
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.integer({ min: minimum, max: maximum });
  if (type === 'number') return fc.double({ min: minimum, max: maximum });
  if (type === 'array') return fc.array(valuesFor(schema.items, name, context), { maxLength: 3 });
  if (type === 'object') return recordOf(Object.entries(properties), schema.required, context);
  return FORMATS[schema.format] ?? oddText;
}

function valuesFor(schema = {}, name, context) {
  return mostly(fitting(schema, name, context), fc.oneof(oddText, fc.jsonValue({ maxDepth: 1 })));
}

/** Each optional field is usually left out, or a dozen of them would never agree. */
function recordOf(fields, required = [], context) {
  const model = fields.map(([name, schema]) => {
    const values = valuesFor(schema, name, context);
    return [name, required.includes(name) ? values : fc.oneof(USUALLY_ABSENT, values)];
  });
  return fc.record(Object.fromEntries(model));
}

/** Few enough that a `GET` or a `DELETE` meets what an earlier `PUT` made. */
const callers = fc.nat(199).map((number) => ({
  id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
  secret: String(number).padStart(64, '0'),
}));

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Requests to one OpenAPI operation that mostly fit it, with odd values here and there. */
export function requestsFor({ template, method, operation, ...context }) {
  const inQuery = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const bodySchema = operation.requestBody?.content['application/json'].schema;
  const parts = fc.record({
    caller: callers.chain(({ id, secret }) =>
      fc.record({
        id: mostly(fc.constant(id), oddText),
        secret: mostly(fc.constant(secret), fc.string()),
      }),
    ),
    query: recordOf(
      inQuery.map(({ name, schema }) => [name, schema]),
      inQuery.filter(({ required }) => required).map(({ name }) => name),
      context,
    ),
    body: ['put', 'post'].includes(method) ? valuesFor(bodySchema, '', context) : fc.constant(),
  });
  return parts.map(({ caller: { id, secret }, query, body }) => {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(given.map(([name, value]) => [name, asText(value)]));
    return {
      path: `${template.replace(/\{\w+\}/g, encodeURIComponent(id.toWellFormed()))}?${search}`,
      method: method.toUpperCase(),
      headers: {
        authorization: `Bearer ${secret}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    };
  });
}
