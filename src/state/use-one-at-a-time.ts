import { useRef } from 'react';

/** Makes a function that runs a task unless its last one is still running, so that a double tap acts once. */
export function useOneAtATime() {
  const running = useRef(false);
  return async (task: () => Promise<unknown>): Promise<void> => {
    if (running.current) return;
    running.current = true;
    try {
      await task();
    } finally {
      running.current = false;
    }
  };
}
