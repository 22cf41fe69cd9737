import { alternation } from './table';

/** The consonant change of declensions 2, 5 and 6: brālis, brāļa; zvaigzne, zvaigžņu. */
export const palatalise = alternation({
  kst: 'kš',
  st: 'st',
  sn: 'šņ',
  zn: 'žņ',
  sl: 'šļ',
  zl: 'žļ',
  ln: 'ļņ',
  ll: 'ļļ',
  nn: 'ņņ',
  dz: 'dž',
  b: 'bj',
  f: 'fj',
  m: 'mj',
  p: 'pj',
  v: 'vj',
  c: 'č',
  d: 'ž',
  l: 'ļ',
  n: 'ņ',
  s: 'š',
  t: 'š',
  z: 'ž',
});

/** Before a front vowel: pirka, pircis. */
export const soften = alternation({ k: 'c', g: 'dz' });

/** Before a back vowel: teica, teikusi. */
export const harden = alternation({ c: 'k', dz: 'g' });
