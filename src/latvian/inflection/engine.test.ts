import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grammar } from '../../../test/support/grammar';
import { formsOf, readingsOf } from './engine';
import { grammarFault } from './paradigms';

/** For each word, some cells as `tags=variant/variant`. An empty cell must not exist. */
const TABLES = {
  'tēvs noun-1a': 'dat.sg=tēvam, voc.sg=tēvs/tēv, loc.pl=tēvos, ins.pl=tēviem',
  'ceļš noun-1b': 'nom.sg=ceļš, gen.sg=ceļa',
  'brālis noun-2a': 'gen.sg=brāļa, dat.sg=brālim, nom.pl=brāļi',
  'zizlis noun-2a': 'gen.sg=zižļa',
  'vilnis noun-2a': 'gen.pl=viļņu',
  'skapis noun-2a': 'gen.sg=skapja',
  'tētis noun-2b': 'gen.sg=tēta, voc.sg=tēti/tēt',
  'akmens noun-2c': 'gen.sg=akmens, dat.sg=akmenim, nom.pl=akmeņi',
  'suns noun-2d': 'gen.sg=suņa, acc.sg=suni',
  'ziemeļi noun-2a lacks=singular': 'loc.pl=ziemeļos, nom.sg=',
  'tirgus noun-3m': 'loc.sg=tirgū, nom.pl=tirgi',
  'puika noun-4m': 'dat.sg=puikam',
  'paziņa noun-4f gender=mf': 'dat.sg=paziņai/paziņam, voc.sg=paziņa',
  'zvaigzne noun-5fa': 'gen.pl=zvaigžņu, dat.pl=zvaigznēm',
  'pase noun-5fb': 'gen.pl=pasu',
  'sirds noun-6a': 'gen.pl=siržu, dat.sg=sirdij',
  'valsts noun-6b': 'gen.pl=valstu',
  'durvis noun-6a lacks=singular': 'gen.pl=durvju, nom.sg=',
  'Rīga noun-4f lacks=plural': 'loc.sg=Rīgā, nom.pl=',
  'tikšanās noun-r3': 'acc.sg=tikšanos, dat.sg=',
  'kino noun-0': 'gen.sg=',
  'cietusī adjdef-f2 pos=noun': 'nom.sg=cietusī, dat.sg=cietušajai',
  'labs adj-1':
    'indef.f.dat.pl=labām, def.m.loc.sg=labajā, cmp.indef.m.nom.sg=labāks, sup.def.m.dat.pl=vislabākajiem, sup.indef.m.nom.sg=',
  'zaļš adj-2': 'indef.m.nom.sg=zaļš, cmp.indef.m.nom.sg=zaļāks',
  'juridisks adj-1 lacks=degrees': 'cmp.indef.m.nom.sg=',
  'pēdējais adjdef-m': 'def.m.dat.sg=pēdējajam/pēdējam, indef.m.nom.sg=',
  'apjucis part-1': 'indef.f.nom.sg=apjukusi, def.m.nom.sg=apjukušais',
  'ātri adverb-2': 'cmp=ātrāk, sup=visātrāk',
  'daudz adverb-2': 'cmp=vairāk',
  'es pron': 'dat.sg=man, loc.sg=manī',
  'šis pron': 'f.dat.pl=šīm, m.loc.sg=šajā/šai/šinī',
  'pats pron': 'f.nom.sg=pati, m.dat.sg=pašam',
  'kaut_kas pron': 'acc=kaut ko',
  'divi card-2': 'f.loc.pl=divās, m.nom.sg=',
  'trīs card-irreg': 'f.dat.pl=trim/trijām',
  'pustrīs card-irreg': 'm.loc.pl=pustrijos/pustrīs',
  'vecāmāte hardcoded pos=noun': 'dat.sg=vecajaimātei/vecaimātei',
  'pirkt verb-1 stems=pirk;pērk;pirk': `ind.prs.2.sg=pērc, imp.2.pl=pērciet, deb=jāpērk, neg.deb=nav jāpērk, cond=pirktu, rel.fut=pirkšot,
    neg.ind.prs.1.sg=nepērku, ind.prs.perf.1.sg=esmu pircis/esmu pirkusi, ptcp.pst.act.def.f.nom.sg=pirkusī, ptcp.prs.pass.indef.m.nom.sg=pērkams`,
  'nākt verb-1 stems=nāk;nāk;nāc': 'ptcp.pst.act.indef.f.nom.sg=nākusi',
  'vest verb-1 stems=ves;ved;ved': 'ind.prs.2.sg=ved, ind.fut.1.sg=vedīšu, semi.m.sg=vezdams',
  'nest verb-1 stems=nes;nes;nes': 'semi.m.sg=nesdams',
  'atrast verb-1 stems=atras;atrod;atrad': 'ind.prs.2.sg=atrodi',
  'laist verb-1 stems=lais;laiž;laid': 'ind.prs.2.sg=laid, imp.2.pl=laidiet',
  'cirst verb-1 stems=cirs;cērt;cirt': 'ind.prs.2.sg=cērt',
  'kāpt verb-1 stems=kāp;kāpj;kāp': 'ind.prs.2.sg=kāp',
  'celties verb-1r stems=cel;ceļ;cēl':
    'ind.prs.1.sg=ceļos, ind.prs.2.sg=celies, ind.prs.3=ceļas, ind.pst.3=cēlās',
  'pārdot verb-1 stems=pārdo;pārdod;pārdev': 'ind.prs.2.sg=pārdod, ind.pst.1.sg=pārdevu',
  'domāt verb-2': 'ind.prs.2.sg=domā, imp.2.pl=domājiet, deb=jādomā',
  'dabūt verb-2': 'ind.prs.1.sg=dabūju/dabūnu, ind.prs.3=dabū/dabūn, imp.2.pl=dabūjiet',
  'mazgāties verb-2r': 'ind.prs.2.sg=mazgājies, ind.prs.3=mazgājas',
  'lasīt verb-3a': 'ind.prs.3=lasa, ind.prs.1.pl=lasām, conv2=lasām',
  'gribēt verb-3a': 'ind.prs.3=grib, ind.prs.1.pl=gribam',
  'izpētīt verb-3a': 'ind.prs.3=izpēta/izpētī, ind.prs.1.pl=izpētām/izpētījam, ind.pst.3=izpētīja',
  'veltīt verb-2': 'ind.prs.1.sg=veltīju/veltu, deb=jāveltī/jāvelta',
  'zināt verb-3a': 'ind.prs.3=zina',
  'mācīties verb-3ar':
    'ind.prs.3=mācās, ptcp.pst.act.indef.f.nom.sg=mācījusies, ptcp.pst.pass.indef.m.nom.sg=',
  'sacīt verb-3b': 'ind.prs.1.sg=saku, ind.prs.2.sg=saki',
  'gulēt verb-3b': 'ind.prs.1.sg=guļu, ind.prs.2.sg=guli',
  'vajadzēt verb-3b lacks=persons': 'ind.prs.3=vajag, ind.prs.1.sg=',
  'būt verb-1i':
    'ind.prs.1.sg=esmu, ind.prs.2.sg=esi, ind.prs.3=ir, neg.ind.prs.3=nav, deb=jābūt, imp.2.pl=esiet, ind.pst.3=bija',
  'aiziet verb-1i':
    'ind.prs.1.sg=aizeju, ind.prs.2.sg=aizej, ind.prs.3=aiziet, deb=jāaiziet, ind.pst.1.sg=aizgāju',
};

for (const [word, cells] of Object.entries(TABLES)) {
  test(`inflects ${word}`, () => {
    const forms = formsOf(grammar(word));
    for (const [tags, expected] of cells.split(/,\s+/).map((cell) => cell.split('='))) {
      assert.equal(
        forms
          .filter((form) => form.tags === tags)
          .map(({ form }) => form)
          .join('/'),
        expected,
        tags,
      );
    }
  });
}

test('recognises the unlisted plural of an abstract noun, but no form that cannot exist', () => {
  assert.equal(readingsOf(grammar('veselība noun-4f lacks=plural'), 'veselibam')[0].unlisted, true);
  assert.deepEqual(readingsOf(grammar('Rīga noun-4f lacks=plural'), 'rigam'), []);
  assert.deepEqual(readingsOf(grammar('durvis noun-6a lacks=singular'), 'durvij'), []);
  assert.deepEqual(readingsOf(grammar('būt verb-1i'), 'neir'), []);
});

test('says why a grammar cannot inflect a lemma', () => {
  assert.match(grammarFault(grammar('māja noun-9')), /not a paradigm/);
  assert.match(grammarFault(grammar('māja noun-1a')), /does not end like/);
  assert.match(grammarFault(grammar('pirkt verb-1 stems=pirk;pērk')), /needs the stems/);
  assert.equal(grammarFault(grammar('māja noun-4f')), undefined);
});
