import { useLocalSearchParams } from 'expo-router';
import type { Word } from '@/dictionary/word';
import { useI18n } from '@/i18n/use-i18n';
import { useServices } from '@/state/services';
import { useWords } from '@/state/use-query';
import { useDeck, useTally } from '@/state/use-study';
import type { Deck } from '@/study/decks';
import { IconButton } from '@/ui/button';
import { NotFound } from '@/ui/dead-ends';
import { Column, Section } from '@/ui/layout';
import { List } from '@/ui/list';
import { Meter } from '@/ui/meter';
import { Notice } from '@/ui/notice';
import { Screen, Scroll } from '@/ui/screen';
import { useToast } from '@/ui/toast';
import { WordRow } from '@/words/word-row';
import { DeckActions } from './deck-actions';
import { DeckTools } from './deck-tools';

function DeckWords({ deck }: { deck: Deck }) {
  const { t } = useI18n();
  const { actions } = useServices();
  const toast = useToast();
  const tally = useTally();
  const words = useWords(deck.lexemeIds);
  const { percent } = tally.ofDeck(deck.lexemeIds);

  async function remove({ id, lemma }: Word) {
    const undo = await actions.removeFromDeck(deck.id, id);
    if (undo) toast({ message: 'removed', values: { name: lemma }, undo });
  }

  return (
    words && (
      <List
        items={words}
        keyOf={({ id }) => id}
        extraData={tally}
        header={
          <Column padded gap="xl">
            <DeckActions deck={deck} />
            <Section title={`${t('words', { count: words.length })} · ${t('deck.mastered', { percent })}`}>
              <Meter percent={percent} />
            </Section>
          </Column>
        }
        render={(word) => (
          <WordRow
            listed={{ word }}
            sense={deck.senses?.get(word.id)}
            note={tally.mastered.has(word.id) ? t('mastered') : undefined}
          >
            {deck.kind === 'custom' && (
              <IconButton
                icon="X"
                label={t('deck.removeWord', { name: word.lemma })}
                onPress={() => remove(word)}
              />
            )}
          </WordRow>
        )}
      />
    )
  );
}

export function DeckScreen() {
  const { t } = useI18n();
  const deck = useDeck(useLocalSearchParams<{ id: string }>().id);
  if (!deck) return <NotFound />;
  return (
    <Screen title={deck.title} actions={<DeckTools deck={deck} />}>
      {deck.lexemeIds.length > 0 ? (
        <DeckWords deck={deck} />
      ) : (
        <Scroll>
          <Notice icon="Inbox" title={t('study.empty')} text={t('study.empty.text')} />
        </Scroll>
      )}
    </Screen>
  );
}
