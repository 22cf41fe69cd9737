/** Text shared from another app arrives as SCHEME://expo-sharing. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^[\w+.-]+:\/\/expo-sharing/.test(path) ? `/reader?shared=${Date.now()}` : path;
}
