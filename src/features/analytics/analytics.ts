import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, noop } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { httpClient } from '@/api/client';
import type { EventBatch, EventName } from '@/api/generated/schema';
import { combineCleanups, type Cleanup } from '@/lib/combineCleanups';

const BATCH_INTERVAL_MS = 15_000;
const MAX_BATCH_SIZE = 50;

const analyticsStateSchema = z.object({ isEnabled: z.boolean() }).catch({ isEnabled: true });

export const useAnalyticsStore = create<z.infer<typeof analyticsStateSchema>>()(
  persist((): { isEnabled: boolean } => ({ isEnabled: true }), {
    name: 'tercet.analytics',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => analyticsStateSchema.parse(stored),
  }),
);

let unsentEvents: EventBatch['events'] = [];

export function setAnalyticsEnabled(isEnabled: boolean): void {
  unsentEvents = [];
  useAnalyticsStore.setState({ isEnabled });
}

export function trackEvent(name: EventName): void {
  if (useAnalyticsStore.getState().isEnabled) unsentEvents.push({ name });
}

async function sendEvents(getInstallId: () => Promise<string>): Promise<void> {
  const events = unsentEvents.splice(0, MAX_BATCH_SIZE);
  if (events.length === 0) return;
  // Not `request`: events carry no bearer header or time zone, and a failure has no effect.
  const batch: EventBatch = { install_id: await getInstallId(), events };
  await httpClient.post('/events', batch);
}

export function startAnalytics(getInstallId: () => Promise<string>): Cleanup {
  const sendBatch = (): void => void sendEvents(getInstallId).catch(noop);
  const timer = setInterval(sendBatch, BATCH_INTERVAL_MS);
  unsentEvents = [];
  return combineCleanups(
    focusManager.subscribe((isFocused) => !isFocused && sendBatch()),
    () => clearInterval(timer),
  );
}
