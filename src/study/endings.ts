import type { Bundle } from '@/dictionary/bundle';
import type { Texts } from '@/dictionary/languages';
import type { Entry, Word } from '@/dictionary/word';
import { findInSentence } from '@/latvian/find-in-sentence';
import { formsOf, inflects } from '@/latvian/inflection/engine';
import type { Deck } from './decks';
import { judgeSpelling, type Verdict } from './typed-answer';

const EXERCISES = 10;

export interface Exercise {
  word: Word;
  sense: number;
  /** The table cell that is asked for. */
  tags: string;
  accepted: string[];
  /** An example with the form taken out. */
  sentence?: { before: string; after: string; example: Texts };
}

/** The forms that everyday speech needs: five cases, degrees, and the simple tenses and moods. */
const DRILLED =
  /^(?:(?:(?:in)?def\.)?(?:[mf]\.)?(?:nom|gen|dat|acc|loc)(?:\.sg|\.pl)?|ind\.(?:prs|pst|fut)\.\d.*|imp\.2\..*|cond|deb|cmp|sup)$/;

/** An exercise on one of the word's forms, if it has any. `random` gives numbers from 0 up to 1. */
export function makeExercise(
  { word, senses }: Entry,
  sense: number,
  random: () => number,
): Exercise | undefined {
  const forms = formsOf(word).filter(({ tags }) => DRILLED.test(tags));
  const variants = (tags: string) => forms.filter((form) => form.tags === tags).map(({ form }) => form);

  const example = senses[sense]?.example;
  const used = example && findInSentence(example.lv, word);
  const readings =
    used?.forms.filter(
      ({ form, tags, unlisted }) => form !== word.lemma && !unlisted && DRILLED.test(tags),
    ) ?? [];
  if (used && readings[0] && random() < 0.4) {
    const sentence = { before: example.lv.slice(0, used.start), after: example.lv.slice(used.end), example };
    return {
      word,
      sense,
      tags: readings[0].tags,
      accepted: [...new Set([readings[0].form, ...readings.flatMap(({ tags }) => variants(tags))])],
      sentence,
    };
  }
  const cells = forms.filter(({ tags }) => !variants(tags).includes(word.lemma));
  const cell = cells[Math.floor(random() * cells.length)];
  return cell && { word, sense, tags: cell.tags, accepted: variants(cell.tags) };
}

/** A round of exercises on a deck's words. A small deck gives each word several. */
export async function drawExercises(bundle: Bundle, deck: Deck, random: () => number): Promise<Exercise[]> {
  const words = (await bundle.words(deck.lexemeIds)).filter(inflects);
  const shuffled = words.map(({ id }) => ({ id, place: random() })).sort((a, b) => a.place - b.place);
  const ids = Array.from({ length: EXERCISES }).flatMap(
    (_, place) => shuffled[place % shuffled.length]?.id ?? [],
  );
  const entries = await bundle.entries(ids);
  return entries.flatMap((entry) => makeExercise(entry, deck.senses?.get(entry.word.id) ?? 0, random) ?? []);
}

/** A missing macron is only nearly right if it does not make another form: mājas is not mājās. */
export function judgeForm(answer: string, { word, accepted }: Exercise): Verdict {
  const verdict = judgeSpelling(answer, accepted);
  const isOtherForm =
    verdict === 'diacritics' &&
    judgeSpelling(
      answer,
      formsOf(word).map(({ form }) => form),
    ) === 'right';
  return isOtherForm ? 'wrong' : verdict;
}
