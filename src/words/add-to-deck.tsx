import { useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { useServices } from '@/state/services';
import { useCustomDecks } from '@/state/use-study';
import type { Undo } from '@/storage/user-store';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { Touch } from '@/ui/touch';
import { DeckNameForm } from './deck-name-form';

function DeckPicker({ lexemeIds, onClose }: { lexemeIds: number[]; onClose: () => void }) {
  const { t } = useI18n();
  const { actions } = useServices();
  const toast = useToast();
  const decks = useCustomDecks();
  const [naming, setNaming] = useState(decks.length === 0);

  async function confirm(name: string, writing: Promise<Undo | undefined>) {
    const undo = await writing;
    if (undo) toast({ message: 'deck.added', values: { name: name.trim() }, undo });
    return undo;
  }

  return (
    <Sheet title={t(naming ? 'deck.new' : 'deck.addTo')} onClose={onClose}>
      {naming ? (
        <DeckNameForm
          onSave={(name) => confirm(name, actions.createDeck(name, lexemeIds))}
          onSaved={onClose}
        />
      ) : (
        <>
          {decks.map(({ id, title, lexemeIds: own }) => {
            const holdsAll = lexemeIds.every((lexemeId) => own.includes(lexemeId));
            return (
              <Touch
                key={id}
                disabled={holdsAll}
                onPress={() => confirm(title, actions.addToDeck(id, lexemeIds)).then(onClose)}
              >
                <Row>
                  <Column grow>
                    <Text strong>{title}</Text>
                    <Text size="small" tone="muted">
                      {t(holdsAll ? 'deck.alreadyIn' : 'words', { count: own.length })}
                    </Text>
                  </Column>
                  <Icon icon={holdsAll ? 'Check' : 'Plus'} />
                </Row>
              </Touch>
            );
          })}
          <Button icon="Plus" label={t('deck.new')} onPress={() => setNaming(true)} />
        </>
      )}
    </Sheet>
  );
}

/** An icon, or with a label a whole button. */
export function AddToDeck({ lexemeIds, label }: { lexemeIds: number[]; label?: string }) {
  const { t } = useI18n();
  const [picking, setPicking] = useState(false);
  const button = {
    icon: 'ListPlus',
    label: label ?? t('deck.addTo'),
    onPress: () => setPicking(true),
  } as const;
  return (
    <>
      {label ? <Button grow {...button} /> : <IconButton {...button} />}
      {picking && <DeckPicker lexemeIds={lexemeIds} onClose={() => setPicking(false)} />}
    </>
  );
}
