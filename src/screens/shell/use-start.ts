import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { Settings } from '@/storage/records';
import { openServices, type Databases, type Services } from '@/storage/services';
import { StartError, type StartFault } from '@/storage/start-error';
import type { Toast } from '@/ui/toast';

export type OpenDatabases = (onWaiting: () => void) => Promise<Databases>;

export interface Start {
  services?: Services;
  waiting?: boolean;
  fault?: StartFault;
}

export function useStart(open: OpenDatabases, defaults: Settings, toast: (toast: Toast) => void) {
  const [start, setStart] = useState<Start>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    open(() => setStart({ waiting: true }))
      .then((databases) =>
        openServices(databases, defaults, (trouble) => toast({ message: `storage.${trouble}` })),
      )
      .then(
        (services) => setStart({ services }),
        (error: unknown) => {
          console.warn(error);
          setStart({ fault: error instanceof StartError ? error.fault : 'dictionary' });
        },
      );
  }, [open, defaults, toast, attempt]);

  function retry() {
    // A browser's SQLite worker does not recover from a failed start, but a fresh page does.
    if (Platform.OS === 'web') return location.reload();
    setStart({});
    setAttempt(attempt + 1);
  }
  return { ...start, retry };
}
