import { stringify } from 'csv-stringify/browser/esm/sync';
import type { TargetLanguage } from '@/dictionary/languages';
import { translationOf, type Entry } from '@/dictionary/word';
import type { Deck } from './decks';

/** Anki reads these lines as its import settings. The byte-order mark tells Excel that the text is UTF-8. */
const HEADER =
  '\ufeff#separator:Tab\n#html:false\n#columns:Latvian\tTranslation\tIPA\tDefinition\tExample\tExample translation\n';

export function exportDeck(deck: Deck, entries: Entry[], language: TargetLanguage): string {
  const rows = entries.map(({ word, senses }) => {
    const sense = deck.senses?.get(word.id) ?? 0;
    const { definition, example } = senses[sense] ?? {};
    return [
      word.lemma,
      translationOf(word, language, sense),
      word.ipa,
      definition?.[language],
      example?.lv,
      example?.[language],
    ];
  });
  // Quotes keep a cell whole in a spreadsheet that also splits at semicolons.
  return HEADER + stringify(rows, { delimiter: '\t', escape_formulas: true, quoted_match: /[;,#]/ });
}
