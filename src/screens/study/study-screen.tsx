import { useMemo, useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useServices } from '@/state/services';
import { useDecks, useTally } from '@/state/use-study';
import { Button } from '@/ui/button';
import { Column, ListHeading } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { DeckNameForm } from '@/words/deck-name-form';
import { DeckRow } from '@/words/deck-row';
import { DueToday } from '@/words/due-today';

const SECTIONS = {
  favourites: 'study.own',
  custom: 'study.own',
  frequency: 'study.frequency',
  theme: 'study.themes',
} as const;

export function StudyScreen() {
  const { t } = useI18n();
  const { actions } = useServices();
  const decks = useDecks();
  const tally = useTally();
  const [naming, setNaming] = useState(false);
  const items = useMemo(() => [...new Set(decks.flatMap((deck) => [SECTIONS[deck.kind], deck]))], [decks]);
  return (
    <Screen tab title={t('study')}>
      <List
        items={items}
        extraData={tally}
        keyOf={(item) => (typeof item === 'string' ? item : item.id)}
        header={
          <Column padded>
            <DueToday tally={tally} />
          </Column>
        }
        render={(item) =>
          typeof item === 'string' ? (
            <ListHeading title={t(item)}>
              {item === 'study.own' && (
                <Button kind="plain" icon="Plus" label={t('deck.new')} onPress={() => setNaming(true)} />
              )}
            </ListHeading>
          ) : (
            <DeckRow deck={item} tally={tally} />
          )
        }
      />
      {naming && (
        <Sheet title={t('deck.new')} onClose={() => setNaming(false)}>
          <DeckNameForm onSave={actions.createDeck} onSaved={() => setNaming(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
