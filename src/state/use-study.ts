import { useMemo } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { newestFirst } from '@/storage/actions';
import type { Day } from '@/study/days';
import { bundledDecks, type Deck } from '@/study/decks';
import type { CardDirection, CardState } from '@/study/leitner';
import { planDeck } from '@/study/plan';
import { tally, type Tally } from '@/study/progress';
import { useRows, useServices, useSettings } from './services';
import { useToday } from './use-today';

export function useFavouriteIds(): number[] {
  const favourites = useRows('favourites');
  return useMemo(
    () => newestFirst(favourites, ({ addedAt }) => addedAt).map(({ lexemeId }) => lexemeId),
    [favourites],
  );
}

export function useCustomDecks(): Deck[] {
  const decks = useRows('decks');
  const words = useRows('deckWords');
  return useMemo(() => {
    const inOrder = [...words].sort((a, b) => a.position - b.position);
    return newestFirst(decks, ({ createdAt }) => createdAt).map(({ id, title }) => ({
      id,
      title,
      kind: 'custom',
      lexemeIds: inOrder.filter(({ deckId }) => deckId === id).map(({ lexemeId }) => lexemeId),
    }));
  }, [decks, words]);
}

export function useDecks(): Deck[] {
  const { t, language } = useI18n();
  const { catalogue } = useServices().dictionary;
  const lexemeIds = useFavouriteIds();
  const custom = useCustomDecks();
  const bundled = useMemo(
    () => bundledDecks(catalogue, language, (count) => t('deck.top', { count })),
    [catalogue, language, t],
  );
  return useMemo(
    () => [
      { id: 'favourites', kind: 'favourites', title: t('favourites'), lexemeIds },
      ...custom,
      ...bundled,
    ],
    [t, lexemeIds, custom, bundled],
  );
}

export const useDeck = (id?: string): Deck | undefined => useDecks().find((deck) => deck.id === id);

/** A word with no translation in the chosen language makes no card. */
function useUntranslated(): Set<number> {
  const ids = useServices().dictionary.catalogue.untranslated[useSettings().targetLang];
  return useMemo(() => new Set(ids), [ids]);
}

export function useCards() {
  const cards = useRows('cards');
  const untranslated = useUntranslated();
  return useMemo(
    () => (untranslated.size > 0 ? cards.filter(({ lexemeId }) => !untranslated.has(lexemeId)) : cards),
    [cards, untranslated],
  );
}

/** Keyed by array identity, so the tab bar and all screens share one pass over the cards. */
const tallyCache = new WeakMap<readonly CardState[], Tally>();

function getTally(cards: readonly CardState[], today: Day): Tally {
  const cached = tallyCache.get(cards);
  if (cached?.today === today) return cached;
  const computed = tally(cards, today);
  tallyCache.set(cards, computed);
  return computed;
}

export function useTally(): Tally {
  return getTally(useCards(), useToday());
}

export function useNewCardsLeft(): number {
  const today = useToday();
  const introduced = useRows('days').find(({ day }) => day === today)?.introduced ?? 0;
  return Math.max(0, useSettings().dailyNew - introduced);
}

export function usePlan(deck: Deck | undefined, direction: CardDirection) {
  const cards = useCards();
  const today = useToday();
  const untranslated = useUntranslated();
  const newCardsLeft = useNewCardsLeft();
  return useMemo(() => {
    const lexemeIds = deck?.lexemeIds.filter((id) => !untranslated.has(id)) ?? [];
    return planDeck({ lexemeIds, direction, cards, today, newCardsLeft });
  }, [deck, direction, cards, today, untranslated, newCardsLeft]);
}
