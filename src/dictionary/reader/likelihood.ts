import { hasTags, isName } from '@/latvian/grammar';
import { clean } from '@/latvian/text';
import type { Match } from '../search/match';

/** Roughly what share of a word's uses has each tag. A form's share is the product over its tags. */
const SHARES: Record<string, number> = {
  nom: 0.3,
  gen: 0.28,
  acc: 0.2,
  dat: 0.1,
  loc: 0.12,
  ins: 0,
  voc: 0.001,
  sg: 0.7,
  pl: 0.3,
  m: 0.55,
  f: 0.45,
  def: 0.4,
  indef: 0.6,
  cmp: 0.15,
  sup: 0.05,
  inf: 0.2,
  '3': 0.45,
  '1': 0.08,
  '2': 0.01,
  prs: 0.55,
  pst: 0.4,
  fut: 0.1,
  imp: 0.3,
  cond: 0.03,
  rel: 0.01,
  deb: 0.03,
  ptcp: 0.5,
  semi: 0.005,
  conv: 0.05,
  conv2: 0.002,
  neg: 0.1,
};

const shareOf = (tags: string) => tags.split('.').reduce((share, tag) => share * (SHARES[tag] ?? 1), 1);

function likelihood({ word, forms = [] }: Match, written: string): number {
  const typed = clean(written);
  const spelledSo = clean(word.lemma) === typed || forms.some(({ form }) => form.toLowerCase() === typed);
  const share = forms.length > 0 ? forms.reduce((sum, { tags }) => sum + shareOf(tags), 0) : 1;
  const onlyPlural = word.lacks === 'singular' && forms.some(({ tags }) => hasTags(tags, 'pl'));
  // Capitals tell ES from es and Ogre from ogre.
  const capitals = isName(word.lemma) ? (written.slice(0, 2) === word.lemma.slice(0, 2) ? 20 : 0.001) : 1;
  // By Zipf's law, a word's frequency falls with its rank.
  return (share * (onlyPlural ? 3 : 1) * capitals * (spelledSo ? 1 : 1e-7)) / word.n;
}

/** Orders the readings of a word in running text, where a common word's form beats a rare lemma. */
export const likeliestFirst = (matches: Match[], written: string): Match[] =>
  matches.length < 2
    ? matches
    : matches
        .map((match) => ({ match, odds: likelihood(match, written) }))
        .sort((a, b) => b.odds - a.odds)
        .map(({ match }) => match);
