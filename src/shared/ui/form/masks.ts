import type { Mask } from 'react-native-mask-input';

const ANY = /[^]/;

/** Drops nothing: a stray character must reach the reader, which says what is wrong with it. */
export const keepEverything = (text = '') => text.split('').map((): RegExp | string => ANY);

/** Adds the slashes that a number pad lacks, and leaves any other way of writing a date alone. */
export const dateMask: Mask = (text = '') => {
  const mask = keepEverything(text);
  const [, firstPart] = /^(\d{1,2}[-/.])\d{3,6}$/.exec(text) ?? [];
  if (firstPart) mask.splice(firstPart.length + 2, 0, firstPart.slice(-1));
  if (/^\d{5,8}$/.test(text)) mask.splice(4, 0, '/');
  if (/^\d{3,8}$/.test(text)) mask.splice(2, 0, '/');
  return mask;
};
