import { expect } from '@playwright/test';

export const LETTER = `Labdien!

Informējam, ka Jūsu iesniegums par uzturēšanās atļaujas pagarināšanu ir izskatīts. Lūdzam ierasties PMLP nodaļā pirmdien plkst. 10.00.

Līdzi jāņem pase, īres līgums u. c. dokumenti. Valsts nodeva nav jāmaksā.`;

/** Walks through every screen and state, and calls `visit` with each one's name. */
export async function tour(app, visit) {
  const { page, t } = app;
  const at = async (name, ready) => {
    await expect(ready).toBeVisible();
    await visit(name);
  };

  await at('welcome', app.text(t('welcome.try')));
  await app.tab('favourites');
  await at('favourites-empty', app.text(t('favourites.empty')));
  await app.tab('progress');
  await at('progress-empty', app.text(t('progress.decks.empty')));
  await app.tab('search');
  await app.field.fill('mājās');
  await at('results', app.row('māja'));
  await app.field.fill('gramta');
  await at('no-match', app.text(t('search.didYouMean')));
  await app.field.fill('tomātsalātiņus');
  await at('explanation', app.text(t('search.notInDictionary')));

  await app.open('mājās', 'māja');
  await app.press('favourites.add');
  await at('entry', app.button(t('favourites.remove')));
  await app.press('inflection');
  await at('noun-table', page.getByRole('table').first());
  await app.back();
  await app.press('deck.addTo');
  await app.nameDeck('');
  await at('new-deck', app.text(t('deck.name.empty')));
  await app.nameDeck('Mani vārdi valsts valodas eksāmenam');
  await app.back();
  await app.open('nesaprotu', 'saprast');
  await app.press('inflection');
  await at('verb-tenses', page.getByRole('table').first());
  for (const section of ['moods', 'participles']) {
    await app.choose(t(`tag.${section}`));
    await visit(`verb-${section}`);
  }
  await app.back();
  await app.back();
  await app.press('search.clear');
  await at('recents', app.text(t('recents')));
  await app.tab('favourites');
  await at('favourites', app.row('māja'));

  await app.learn();
  await at('card-front', app.cardWord);
  for (const grade of ['good', 'again', 'easy', 'good']) await app.grade(grade);
  await app.press('review.show');
  await at('card-back', app.button(t('grade.easy')));
  await app.back();
  await at('deck', app.button(t('deck.reviewDue')));
  await app.back();
  await at('study', app.button(t('study.reviewAll')));
  await app.tab('progress');
  await at('progress', app.button(t('progress.practise')));
  await app.press('study.reviewAll');
  await app.grade('good');
  await at('summary', app.text(t('review.complete')));
  await page.goto('/deck/top-50');
  await app.press('deck.reviewDue');
  await at('nothing-due', app.button(t('done')));
  await app.back();
  await app.press('practice.type');
  await page.getByRole('textbox').fill('but');
  await visit('typing');
  await app.press('practice.check');
  await at('typed', app.text(t('verdict.diacritics')));
  await page.goto('/endings?deck=favourites');
  await page.getByRole('textbox').fill('mājiem');
  await app.press('practice.check');
  await at('endings', page.getByRole('table').first());

  await page.goto('/reader');
  await at('reader-form', app.text(t('reader.invitation')));
  await app.back();
  await app.read(LETTER);
  await app.tap('iesniegums');
  await at('reader', app.row('iesniegums'));
  await app.choose(t('reader.words'));
  await at('reader-words', app.row('informēt'));

  await page.goto('/settings');
  await at('settings', app.text(t('settings.theme')));
  await app.offerBackup(await app.download('backup.save'));
  await at('restore', page.getByRole('dialog'));
  await app.confirm('cancel');
  await app.press('sources');
  await at('sources', app.text(t('sources.version')));
  await page.goto('/entry/nonsense');
  await at('not-found', app.text(t('notFound')));
}
