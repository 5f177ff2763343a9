import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const appearanceStateSchema = z.object({ appearance: z.enum(['system', 'light', 'dark']) });

type AppearanceState = z.infer<typeof appearanceStateSchema>;

export type Appearance = AppearanceState['appearance'];

export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system' }), {
    name: 'tercet.appearance',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (persisted, current) => appearanceStateSchema.catch(current).parse(persisted),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
