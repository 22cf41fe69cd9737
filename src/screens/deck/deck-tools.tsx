import { useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { wordsOf } from '@/latvian/text';
import { useServices, useSettings } from '@/state/services';
import { saveFile } from '@/storage/device/files';
import { exportDeck } from '@/study/deck-export';
import type { Deck } from '@/study/decks';
import { IconButton } from '@/ui/button';
import { goBack } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { DeckNameForm } from '@/words/deck-name-form';

/** Export for any deck; rename and delete for the user's own. */
export function DeckTools({ deck }: { deck: Deck }) {
  const { t } = useI18n();
  const { actions, dictionary } = useServices();
  const { targetLang } = useSettings();
  const toast = useToast();
  const [renaming, setRenaming] = useState(false);

  async function share() {
    const text = exportDeck(deck, await dictionary.entries(deck.lexemeIds), targetLang);
    await saveFile(`${wordsOf(deck.title).join('-') || 'deck'}.tsv`, text, 'text/tab-separated-values');
  }

  async function remove() {
    goBack();
    const undo = await actions.deleteDeck(deck.id);
    if (undo) toast({ message: 'removed', values: { name: deck.title }, undo });
  }

  return (
    <>
      <IconButton
        icon="Share2"
        label={t('deck.export')}
        onPress={() => share().catch(() => toast({ message: 'file.failed' }))}
      />
      {deck.kind === 'custom' && (
        <>
          <IconButton icon="Pencil" label={t('deck.rename')} onPress={() => setRenaming(true)} />
          <IconButton icon="Trash2" label={t('deck.delete')} onPress={remove} />
        </>
      )}
      {renaming && (
        <Sheet title={t('deck.rename')} onClose={() => setRenaming(false)}>
          <DeckNameForm
            deck={deck}
            onSave={(name) => actions.renameDeck(deck.id, name)}
            onSaved={() => setRenaming(false)}
          />
        </Sheet>
      )}
    </>
  );
}
