const SIGNS: Record<string, string> = {
  ā: 'aː',
  ē: 'eː',
  ǣ: 'æː',
  ī: 'iː',
  ō: 'oː',
  ū: 'uː',
  c: 't͡s',
  č: 't͡ʃ',
  dz: 'd͡z',
  dž: 'd͡ʒ',
  g: 'ɡ',
  ģ: 'ɟ',
  h: 'x',
  ķ: 'c',
  ļ: 'ʎ',
  ņ: 'ɲ',
  š: 'ʃ',
  ž: 'ʒ',
};
const SOUND = /d[zž]|./g;
const VOICED = ['b', 'd', 'g', 'ģ', 'z', 'ž', 'dz', 'dž'];
const VOICELESS = ['p', 't', 'k', 'ķ', 's', 'š', 'c', 'č'];

/** The last obstruent of a cluster sets the voicing of the rest: labs is [laps], atbilde [adbilde]. */
function matchVoicing(cluster: string): string {
  const [from, to] = VOICED.includes(cluster.slice(-1)) ? [VOICELESS, VOICED] : [VOICED, VOICELESS];
  // The dot keeps the t and z of atzīt from being read as one affricate.
  return cluster.replace(SOUND, (sound) => `${to[from.indexOf(sound)] ?? sound}.`);
}

function transcribeWord(word: string): string {
  const sounds = word
    .replace(/[bdgģzžptkķsšcčfh](?:ˈ?[bdgģzžptkķsšcčfh])+/g, matchVoicing)
    .replace(/s\.(?=[šč])/g, 'š.')
    .replace(/z\.(?=ž|dž)/g, 'ž.')
    .replace(/([sšč])\.s\.$/, '$1')
    .replace(/[tc]\.s\.$/, 'c')
    .replace(/n(?=[kg])/g, 'ŋ')
    .replace(/(?<=[aeæiou])(?<!ie|uo)v(?![aāeēæǣiīoōuūjrl])/g, 'u̯')
    .replace(/(?<=[aeæou])j(?![aāeēæǣiīoōuū])/g, 'i̯')
    .replace(SOUND, (sound) => (sound === '.' ? '' : (SIGNS[sound] ?? sound)));
  return sounds.includes('ˈ') ? sounds : `ˈ${sounds}`;
}

/** IPA for a respelling: Latvian spelling with æ, ǣ, uo, ō, and ˈ where stress is not initial. */
export const toIpa = (respelling: string): string =>
  (respelling.toLowerCase().match(/\p{L}+/gu) ?? []).map(transcribeWord).join(' ');

const RESPELLED: Record<string, string> = { e: '[eæ]', ē: '[ēǣ]', o: '(?:uo|o|ō)' };
const letters = (text: string) => text.toLowerCase().replace(/\P{L}|ˈ/gu, '');

export function respellingFits(lemma: string, respelling: string): boolean {
  const pattern = letters(lemma).replace(/[eēo]/g, (vowel) => RESPELLED[vowel] ?? vowel);
  return new RegExp(`^${pattern}$`).test(letters(respelling));
}

/** Whether spelling leaves a vowel open. The e of ie, and of the endings -e and -es, is always narrow. */
export const needsRespelling = (lemma: string): boolean => /o|ē|(?<!i)e(?!s?$)/.test(lemma.toLowerCase());
