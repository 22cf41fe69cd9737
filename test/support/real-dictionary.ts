import { openInNode } from '../../dev/node-dictionary';

export const opening = openInNode();

export const search = async (query, options) => (await opening).search(query, { language: 'en', ...options });

export const lemmasFor = async (query, options) =>
  (await search(query, options)).results.map(({ word }) => word.lemma);

export async function entryOf(lemma) {
  const { word } = (await search(lemma)).results.find((row) => row.word.lemma === lemma);
  return (await (await opening).entries([word.id]))[0];
}
