/** The Quitanza mark on a 100-unit square: an open ring, and a tick for the Q's tail. */
export const MARK = {
  ring: 'M 72.5 36 A 26 26 0 1 0 44 72.6',
  tick: 'M 45 57 L 59 72 L 81 46',
  strokeWidth: 10,
} as const;
