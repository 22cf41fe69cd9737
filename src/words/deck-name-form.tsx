import { useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useRows } from '@/state/services';
import { useOneAtATime } from '@/state/use-one-at-a-time';
import { deckNameFault, MAX_DECK_NAME, type Deck, type DeckNameFault } from '@/study/decks';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  /** The deck to rename, if this is not a new one. */
  deck?: Deck;
  /** Resolves to something once the name is stored. Otherwise the form keeps what was typed. */
  onSave: (name: string) => Promise<unknown>;
  onSaved: () => void;
}

export function DeckNameForm({ deck, onSave, onSaved }: Props) {
  const { t } = useI18n();
  const otherNames = useRows('decks').flatMap(({ id, title }) => (id === deck?.id ? [] : title));
  const [name, setName] = useState(deck?.title ?? '');
  const [fault, setFault] = useState<DeckNameFault>();
  const oneAtATime = useOneAtATime();

  const save = () =>
    oneAtATime(async () => {
      const found = deckNameFault(name, otherNames);
      setFault(found);
      if (!found && (await onSave(name))) onSaved();
    });

  return (
    <Column gap="s">
      <Text size="small" tone="muted">
        {t('deck.name')}
      </Text>
      <Field
        autoFocus
        autoCapitalize="sentences"
        label={t('deck.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      {fault && (
        <Text role="alert" size="small" strong tone="accent">
          {t(`deck.name.${fault}`, { count: MAX_DECK_NAME })}
        </Text>
      )}
      <Button kind="filled" label={t(deck ? 'save' : 'deck.create')} onPress={save} />
    </Column>
  );
}
