import { useEffect, useRef } from 'react';

/**
 * `value`, or while `held`, what it was just before.
 * @template Value
 * @param {Value} value
 * @param {boolean} held
 */
export function useHeld(value, held) {
  const last = useRef(value);
  useEffect(() => {
    if (!held) last.current = value;
  });
  return held ? last.current : value;
}
