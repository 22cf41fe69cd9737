const ALPHABET = ' abcčdefgģhijkķlļmnņopqrsštuvwxyzž';
const SHORT: Record<string, string> = { ā: 'a', ē: 'e', ī: 'i', ū: 'u', ō: 'o' };

/**
 * A string whose plain order is Latvian dictionary order. Č, ģ, ķ, ļ, ņ, š and ž are letters of
 * their own, while a macron only breaks ties. Intl.Collator would vary from phone to phone.
 */
function sortKey(text: string): string {
  const lower = text.toLowerCase();
  let letters = '';
  for (const letter of lower) {
    const place = ALPHABET.indexOf(SHORT[letter] ?? letter);
    if (place >= 0) letters += String.fromCharCode(48 + place);
  }
  return `${letters} ${lower}`;
}

export function sortLatvian<T>(items: readonly T[], textOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: sortKey(textOf(item)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
