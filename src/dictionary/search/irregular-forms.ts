import type { TargetLanguage } from '../languages';

/** Reads `lemma form form, …` into a map from each form to its lemma. */
const table = (text: string) =>
  new Map(
    text.split(',').flatMap((group) => {
      const [lemma = '', ...forms] = group.trim().split(/\s+/);
      return forms.map((form) => [form, lemma] as const);
    }),
  );

/** Forms that no stemmer can lead back to their lemma, in folded spelling. */
export const IRREGULAR_FORMS: Record<TargetLanguage, Map<string, string>> = {
  en: table(`arise arose arisen, awake awoke awoken, be am is are was were been being, bear bore borne, beat beaten,
    become became, begin began begun, bend bent, bind bound, bite bit bitten, bleed bled, blow blew blown,
    break broke broken, breed bred, bring brought, build built, burn burnt, buy bought, catch caught,
    choose chose chosen, cling clung, come came, creep crept, deal dealt, die died dies dying, dig dug,
    do does did done, draw drew drawn, dream dreamt, drink drank drunk, drive drove driven, eat ate eaten,
    fall fell fallen, feed fed, feel felt, fight fought, find found, flee fled, fling flung, fly flew flown,
    forbid forbade forbidden, foresee foresaw foreseen, forget forgot forgotten, forgive forgave forgiven,
    freeze froze frozen, get got gotten, give gave given, go goes went gone, grind ground, grow grew grown, hang hung,
    have has had, hear heard, hide hid hidden, hold held, keep kept, kneel knelt, know knew known, lay laid, lead led,
    lean leant, leap leapt, learn learnt, leave left, lend lent, lie lay lain lied lies lying, light lit, lose lost,
    make made, mean meant, meet met, mislead misled, mistake mistook mistaken, overcome overcame,
    overtake overtook overtaken, pay paid, prove proven, ride rode ridden, ring rang rung, rise rose risen, run ran,
    say said, see saw seen, seek sought, sell sold, send sent, sew sewn, shake shook shaken, shine shone, shoot shot,
    show shown, shrink shrank shrunk, sing sang sung, sink sank sunk, sit sat, sleep slept, slide slid, smell smelt,
    sow sown, speak spoke spoken, speed sped, spell spelt, spend spent, spill spilt, spin spun, spit spat,
    spoil spoilt, spring sprang sprung, stand stood, steal stole stolen, stick stuck, sting stung, stink stank stunk,
    strike struck, strive strove striven, swear swore sworn, sweep swept, swell swollen, swim swam swum, swing swung,
    take took taken, teach taught, tear tore torn, tell told, think thought, throw threw thrown, tie tied ties tying,
    tread trod trodden, undergo underwent undergone, understand understood, undertake undertook undertaken,
    wake woke woken, wear wore worn, weave wove woven, weep wept, win won, wind wound, withdraw withdrew withdrawn,
    write wrote written, can could, analysis analyses, bacterium bacteria, bus buses, calf calves, child children,
    crisis crises, criterion criteria, foot feet, goose geese, half halves, knife knives, leaf leaves, life lives,
    loaf loaves, louse lice, man men, mouse mice, ox oxen, person people, phenomenon phenomena, scarf scarves,
    shelf shelves, thief thieves, tooth teeth, wife wives, wolf wolves, woman women, bad worse worst,
    far farther farthest further furthest, good better best`),
  ru: table(`человек люди людей людям людьми людях, ребенок дети детей детям детьми детях, год лет,
    друг друзья друзей друзьям друзьями, мать матери матерью, дочь дочери дочерью, сын сыновья сыновей, ухо уши ушей,
    время времени временем времена, имя имени именем имена, цветок цветы, яйцо яиц, деньги денег,
    идти иду идешь идет идем идете идут иди шел шла шло шли, пойти пошел пошла пошли, прийти пришел пришла пришли,
    найти нашел нашла нашли, ехать еду едешь едет едем едете едут, есть ем ешь ест едим едят ел ела ели,
    пить пью пьешь пьет пьем пьют, быть был была было были буду будет будут, хотеть хочу хочешь хочет,
    мочь могу можешь может можем могут мог могла, жить живу живешь живет живем живут, брать беру берет берут,
    взять возьму возьмет, писать пишу пишет пишут, хороший лучше лучший, плохой хуже худший`),
  uk: table(`людина люди людей людям людьми, дитина діти дітей дітям дітьми, друг друзі друзів друзями, око очі очей,
    мати матері маю маєш має маємо мають, ім'я імені імена, тиждень тижня тижні тижнів, яйце яєць,
    іти іду ідеш іде ідемо ідуть ішов ішла ішли йду йде йшов йшла йшли, піти пішов пішла пішли,
    їхати їду їдеш їде їдемо їдуть, їсти їм їси їсть їмо їдять їв їла їли, пити п'ю п'єш п'є п'ють,
    бути був була було були буду буде будуть, хотіти хочу хочеш хоче хочуть, могти можу можеш може можуть міг могла,
    жити живу живеш живе живуть, брати беру бере беруть, писати пишу пише пишуть, добрий кращий, поганий гірший`),
  lt: table(`zmogus zmones zmoniu zmonems zmonemis, suo suns suni suniui sunys sunu, vanduo vandens vandeni vandenyje,
    sesuo sesers seseri seserys, dukte dukters dukteri, akmuo akmens akmeni akmenys, asmuo asmens asmeni asmenys,
    menuo menesio menesi menesiai, buti esu esi yra esame esate buvo buvau bus, eiti einu eini eina ejo ejau,
    duoti duodu duoda dave daviau, imti imu ima eme emiau`),
};
