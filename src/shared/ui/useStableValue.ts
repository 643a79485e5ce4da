import { useState } from 'react';
import { isJsonEqual } from '@/shared/lib/isJsonEqual';

/** The same object for as long as its content is the same, so that work on it is not redone. */
export function useStableValue<Value>(value: Value): Value {
  const [kept, keep] = useState(value);
  if (isJsonEqual(kept, value)) return kept;
  keep(value);
  return value;
}
