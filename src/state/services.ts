import { useIsFocused } from 'expo-router';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { HeldTable, Row, Settings } from '@/storage/records';
import type { Services } from '@/storage/services';
import { defaultSettings } from '@/storage/settings';
import type { UserStore } from '@/storage/user-store';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const SettingsContext = createContext(defaultSettings([]));

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('A screen was drawn before the databases were open.');
  return services;
}

export const useSettings = (): Settings => useContext(SettingsContext);

const NO_ROWS: readonly never[] = [];

export function useRowsOf<Name extends HeldTable>(
  user: UserStore | undefined,
  table: Name,
  isSubscribed = true,
): readonly Row<Name>[] {
  const subscribe = useCallback(
    (listener: () => void) => (user && isSubscribed ? user.subscribe(table, listener) : () => {}),
    [user, table, isSubscribed],
  );
  return useSyncExternalStore(subscribe, () => user?.rows(table) ?? NO_ROWS);
}

/** Subscribes only while the screen is focused, so a write to `table` re-renders no unfocused screen. */
export const useRows = <Name extends HeldTable>(table: Name) =>
  useRowsOf(useServices().user, table, useIsFocused());
