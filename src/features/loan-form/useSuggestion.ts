import { useEffect, useEffectEvent, useRef } from 'react';

/** Keeps a field at its suggested value until the user makes it something else. */
export function useSuggestion<Value>(
  suggestion: Value | undefined,
  current: Value,
  set: (value: Value) => void,
): void {
  const previous = useRef(suggestion);
  const follow = useEffectEvent((next: Value) => {
    if (current === previous.current && current !== next) set(next);
    previous.current = next;
  });
  useEffect(() => {
    if (suggestion !== undefined) follow(suggestion);
  }, [suggestion]);
}
