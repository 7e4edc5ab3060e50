import { BadRequest } from '../feed.ts';

export type Row = Record<string, unknown>;
type Literal = string | number | boolean;

export interface Filter {
  matches(row: Row): boolean;
  /** The only values that a matching row can have in `field`, where the filter pins them. */
  valuesOf(field: string): Literal[] | undefined;
}

// TDX documents no limit. These are the ones that its clients have met.
const MAX_LENGTH = 1500;
const MAX_ALTERNATIVES = 25;

const TOKEN = /'(?:[^']|'')*'|[\w/.-]+|\S/g;
const COMPARISONS = new Map<string, (value: Literal, literal: Literal) => boolean>([
  ['eq', (value, literal) => value === literal],
  ['ne', (value, literal) => value !== literal],
  ['gt', (value, literal) => value > literal],
  ['ge', (value, literal) => value >= literal],
  ['lt', (value, literal) => value < literal],
  ['le', (value, literal) => value <= literal],
]);

function reader(field: string): (row: Row) => Literal {
  const path = field.split('/');
  return (row) => path.reduce<unknown>((value, key) => (value as Row)?.[key], row) as Literal;
}

function anyOf(parts: Filter[]): Filter {
  return {
    matches: (row) => parts.some((part) => part.matches(row)),
    valuesOf(field) {
      const values = parts.map((part) => part.valuesOf(field));
      return values.every((pinned) => pinned !== undefined) ? values.flat() : undefined;
    },
  };
}

function allOf(parts: Filter[]): Filter {
  return {
    matches: (row) => parts.every((part) => part.matches(row)),
    valuesOf: (field) => parts.map((part) => part.valuesOf(field)).find(Boolean),
  };
}

/** Reads OData's comparisons, `contains`, `and`, `or` and brackets. */
export function parseFilter(text: string): Filter {
  const tokens: string[] = text.match(TOKEN) ?? [];
  const alternatives = tokens.filter((token) => token === 'or').length + 1;
  if (text.length > MAX_LENGTH || alternatives > MAX_ALTERNATIVES) {
    throw new BadRequest('The $filter is too long');
  }

  const fail = (): never => {
    throw new BadRequest(`Syntax error in $filter: ${text}`);
  };
  const next = (): string => tokens.shift() ?? fail();
  const accept = (token: string): boolean => tokens[0] === token && next() === token;
  const before = <Value>(value: Value, token: string): Value => (accept(token) ? value : fail());

  function literal(): Literal {
    const token = next();
    if (/^'.*'$/s.test(token)) return token.slice(1, -1).replaceAll("''", "'");
    if (token === 'true' || token === 'false') return token === 'true';
    return Number.isNaN(Number(token)) ? fail() : Number(token);
  }

  function term(): Filter {
    if (accept('(')) return before(expression(), ')');
    if (accept('contains') && accept('(')) {
      const read = reader(before(next(), ','));
      const part = String(before(literal(), ')'));
      return { matches: (row) => `${read(row) ?? ''}`.includes(part), valuesOf: () => undefined };
    }
    const [field, operator, value] = [next(), next(), literal()];
    const compare = COMPARISONS.get(operator) ?? fail();
    const read = reader(field);
    return {
      matches: (row) => compare(read(row), value),
      valuesOf: (asked) => (asked === field && operator === 'eq' ? [value] : undefined),
    };
  }

  function joinedBy(word: string, part: () => Filter): Filter[] {
    const parts = [part()];
    while (accept(word)) parts.push(part());
    return parts;
  }

  function expression(): Filter {
    return anyOf(joinedBy('or', () => allOf(joinedBy('and', term))));
  }

  const filter = expression();
  return tokens.length === 0 ? filter : fail();
}
