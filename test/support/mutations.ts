import type { Random } from '../../dev/samples/random';

const REPLACEMENTS = [
  undefined,
  null,
  true,
  -1,
  0,
  1,
  1.5,
  480,
  250_000,
  1e9,
  1e21,
  '',
  'x'.repeat(200),
  '1950-01-01',
  '2150-12-31',
  '2025-02-30',
  'mixed',
  'holiday',
  [],
  {},
];

export function mutateText(text: string, { between, pick }: Random): string {
  const index = pick([between(0, 40), between(0, text.length - 1)]);
  const character = String.fromCharCode(between(0, 255));
  const [head, tail] = [text.slice(0, index), text.slice(index)];
  return pick([
    head,
    head + character + tail,
    head + character + tail.slice(1),
    head + tail.slice(between(1, 50)),
  ]);
}

function listProperties(node): [parent: object, key: string][] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.keys(node).flatMap((key) => [[node, key], ...listProperties(node[key])]);
}

/** Replaces one property with an edge value, or with another property's value of the same type. */
export function mutateJson(json: string, { pick }: Random): string {
  const root = JSON.parse(json);
  const [parent, key] = pick(listProperties(root));
  const candidates = [
    ...REPLACEMENTS,
    ...listProperties(JSON.parse(json)).map(([owner, name]) => owner[name]),
  ];
  const hasSameType = (value) => typeof value === typeof parent[key];
  parent[key] = pick(
    pick([REPLACEMENTS, REPLACEMENTS.filter(hasSameType), candidates.filter(hasSameType)]),
  );
  return JSON.stringify(root);
}
