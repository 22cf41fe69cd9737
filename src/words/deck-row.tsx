import { router } from 'expo-router';
import { useI18n } from '@/i18n/use-i18n';
import type { Deck } from '@/study/decks';
import type { Tally } from '@/study/progress';
import type { IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Medallion } from '@/ui/notice';
import { Text } from '@/ui/text';
import { Touch } from '@/ui/touch';

/** By a thematic deck's id, or else by the kind of deck. */
const ICONS: Record<string, IconName> = {
  favourites: 'Star',
  frequency: 'TrendingUp',
  greetings: 'Hand',
  numbers: 'Hash',
  time: 'Clock',
  family: 'Users',
  food: 'Apple',
  restaurant: 'Utensils',
  shopping: 'ShoppingBasket',
  money: 'Wallet',
  travel: 'Luggage',
  transport: 'Bus',
  city: 'Signpost',
  documents: 'FileText',
  housing: 'KeyRound',
  home: 'Sofa',
  health: 'Stethoscope',
  body: 'PersonStanding',
  emergency: 'Siren',
  work: 'Briefcase',
  school: 'GraduationCap',
  verbs: 'Footprints',
  describing: 'Palette',
  feelings: 'Smile',
  clothes: 'Shirt',
  weather: 'CloudSun',
  nature: 'Trees',
  animals: 'PawPrint',
  leisure: 'Bike',
  culture: 'Music',
  technology: 'Smartphone',
  state: 'Landmark',
};

export function DeckRow({ deck: { id, kind, title, lexemeIds }, tally }: { deck: Deck; tally: Tally }) {
  const { t } = useI18n();
  const { due, percent } = tally.ofDeck(lexemeIds);
  return (
    <Touch onPress={() => router.push({ pathname: '/deck/[id]', params: { id } })}>
      <Row padded gap="m">
        <Medallion icon={ICONS[id] ?? ICONS[kind] ?? 'Layers'} size={44} />
        <Column grow gap="xs">
          <Column>
            <Text strong>{title}</Text>
            <Text size="small" tone="muted">
              {due > 0 && (
                <Text size="small" strong tone="accent">{`${t('deck.due', { count: due })} · `}</Text>
              )}
              {`${t('words', { count: lexemeIds.length })} · ${t('deck.mastered', { percent })}`}
            </Text>
          </Column>
          <Meter percent={percent} />
        </Column>
      </Row>
    </Touch>
  );
}
