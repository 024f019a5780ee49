import { useEffect, useState } from 'react';

const READING_TIME = 1500;

/**
 * Watches a fee that the rider is about to agree to. `unread` holds for a moment after a rise, so
 * that a tap meant for the old fee cannot land on the new one.
 * @param {number} fee
 */
export function useFeeRise(fee) {
  const [first] = useState(fee);
  const [read, setRead] = useState(fee);
  useEffect(() => {
    const timer = setTimeout(() => setRead(fee), READING_TIME);
    return () => clearTimeout(timer);
  }, [fee]);
  return { rose: fee > first, unread: fee > read };
}
