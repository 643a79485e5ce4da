import en from '@/shared/lib/i18n/en.json';
import es from '@/shared/lib/i18n/es.json';
import pt from '@/shared/lib/i18n/pt.json';

/** Replaces each string in `node` with its sorted placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort();
  // A singular form may spell out the count.
  const entries = Object.entries(node).map(([key, child]) => [
    key,
    extractPlaceholders(key.endsWith('_one') ? child.replace('{{count}}', '') : child),
  ]);
  return Object.fromEntries(entries);
}

test.each(Object.entries({ es, pt }))('%s has the keys and placeholders of en', (_, strings) => {
  expect(extractPlaceholders(strings)).toEqual(extractPlaceholders(en));
});
