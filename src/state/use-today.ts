import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '@/study/days';

function subscribe(check: () => void) {
  const timer = setInterval(check, 30_000);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The local day, which turns at midnight even while the app stays open. */
export const useToday = (): Day => useSyncExternalStore(subscribe, () => dayOf(new Date()));
