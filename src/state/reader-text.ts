import { router } from 'expo-router';

let text = '';

/** A text is too long and too private for an address, so it passes to the reader in memory. */
export function openReader(given: string): void {
  text = given;
  router.push('/reader');
}

export const readerText = (): string => text;
