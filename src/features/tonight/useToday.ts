import { focusManager } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { isToday } from 'date-fns/isToday';
import { startOfToday } from 'date-fns/startOfToday';
import { useEffect, useState } from 'react';

import { invalidateQueries } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { combineCleanups } from '@/lib/combineCleanups';

// Allows for a device clock slightly ahead of the server's, which decides the day of the limit.
const MIDNIGHT_DELAY_MS = 5000;

/** The start of the local day. When the day changes, the remaining set counts are refetched. */
export function useToday(): Date {
  const [today, setToday] = useState(startOfToday);

  useEffect(() => {
    function updateDay(): void {
      if (isToday(today)) return;
      setToday(startOfToday());
      invalidateQueries(queryKeys.activeSets);
    }

    const delayMs = addDays(today, 1).getTime() - Date.now() + MIDNIGHT_DELAY_MS;
    const timer = setTimeout(updateDay, delayMs);
    // Timers do not run while the app is suspended.
    return combineCleanups(focusManager.subscribe(updateDay), () => clearTimeout(timer));
  }, [today]);

  return today;
}
