import { useEffect, useState } from 'react';

/**
 * Whether `value` has stayed as it is for that long. Null never has.
 * @param {string | boolean | null} value
 * @param {number} milliseconds
 */
export function useHasLasted(value, milliseconds) {
  const [lasting, setLasting] = useState(/** @type {typeof value} */ (null));
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setLasting(value), milliseconds);
    return () => {
      clearTimeout(timer);
      setLasting(null);
    };
  }, [value, milliseconds]);
  return value !== null && lasting === value;
}
