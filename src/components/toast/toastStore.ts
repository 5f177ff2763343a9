import { create } from 'zustand';

interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 1;

/** Replaces the visible toast. Callable outside React. */
export function showToast(options: ToastOptions): void {
  useToastStore.setState({ toast: { ...options, id: nextToastId++ } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
