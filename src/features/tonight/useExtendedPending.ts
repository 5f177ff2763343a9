import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Stays true for at least the duration of a double tap. After a fast response, the second tap would
 * otherwise use another of the day's sets, or dismiss a book that the reader has not seen.
 */
export function useExtendedPending(isPending: boolean): boolean {
  const [wasPending, setWasPending] = useState(isPending);
  const [isExtended, setIsExtended] = useState(false);

  if (isPending !== wasPending) {
    setWasPending(isPending);
    if (isPending) setIsExtended(true);
  }

  useEffect(() => {
    if (!isExtended) return;
    const timer = setTimeout(() => setIsExtended(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isExtended]);

  return isPending || isExtended;
}
