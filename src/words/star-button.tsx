import type { Word } from '@/dictionary/word';
import { useI18n } from '@/i18n/use-i18n';
import { useRows, useServices } from '@/state/services';
import { IconButton } from '@/ui/button';
import { useToast } from '@/ui/toast';

export function useRemoveFavourite() {
  const { actions } = useServices();
  const toast = useToast();
  return async ({ id, lemma }: Word) => {
    const undo = await actions.setFavourite(id, false);
    if (undo) toast({ message: 'removed', values: { name: lemma }, undo });
  };
}

export function StarButton({ word }: { word: Word }) {
  const { t } = useI18n();
  const { actions } = useServices();
  const remove = useRemoveFavourite();
  const starred = useRows('favourites').some(({ lexemeId }) => lexemeId === word.id);
  return (
    <IconButton
      icon="Star"
      filled={starred}
      tone={starred ? 'accent' : 'muted'}
      label={t(starred ? 'favourites.remove' : 'favourites.add')}
      onPress={() => (starred ? remove(word) : actions.setFavourite(word.id, true))}
    />
  );
}
