import { openBundle, type Sql } from './bundle';
import { createSearch } from './search/search';

/** Everything that the app, the commands and the tests ask of the dictionary. */
export async function openDictionary(sql: Sql) {
  const bundle = await openBundle(sql);
  const [about, catalogue] = await Promise.all([bundle.meta('about'), bundle.meta('catalogue')]);
  const ids = new Set(catalogue.ids);
  return { ...bundle, about, catalogue, has: (id: number) => ids.has(id), search: createSearch(bundle) };
}

export type Dictionary = Awaited<ReturnType<typeof openDictionary>>;
