import { translationOf } from '@/dictionary/word';
import { describeClass, describeGovernment, describeGrammar, principalParts } from '@/i18n/grammar-terms';
import { useI18n } from '@/i18n/use-i18n';
import { useSettings } from '@/state/services';
import { Button } from '@/ui/button';
import { Column, Rule } from '@/ui/layout';
import { Text } from '@/ui/text';
import { openEntry } from '@/words/open-entry';
import type { ReviewCard } from './use-review';

function Latvian({ entry: { word } }: ReviewCard) {
  return (
    <Text
      testID="card-word"
      size={word.lemma.length > 13 ? 'title' : 'display'}
      serif
      strong
      centred
      lang="lv"
    >
      {word.lemma}
    </Text>
  );
}

/** On a front, the definition is the hint that leaves the translation one right answer. */
function Meaning({ entry: { word, senses }, sense }: ReviewCard) {
  const { targetLang } = useSettings();
  return (
    <>
      <Text size="title" strong centred lang={targetLang}>
        {translationOf(word, targetLang, sense)}
      </Text>
      <Text centred tone="muted" lang={targetLang}>
        {senses[sense]?.definition[targetLang]}
      </Text>
    </>
  );
}

export function CardFront({ card }: { card: ReviewCard }) {
  const { t } = useI18n();
  return (
    <Column gap="xs" testID="card-front">
      <Text size="small" centred tone="muted">
        {describeClass(t, card.entry.word)}
      </Text>
      {card.direction === 'lvToX' ? <Latvian {...card} /> : <Meaning {...card} />}
    </Column>
  );
}

export function CardBack({ card }: { card: ReviewCard }) {
  const { t } = useI18n();
  const { targetLang } = useSettings();
  const { word, senses } = card.entry;
  const { example, government = [] } = senses[card.sense] ?? {};
  const grammar = [
    word.gender ? describeGrammar(t, word) : principalParts(word),
    ...government.map((pattern) => describeGovernment(t, word.lemma, pattern)),
  ];
  const others = senses.flatMap((_, sense) =>
    sense === card.sense ? [] : translationOf(word, targetLang, sense),
  );
  return (
    <Column gap="m" aria-live="polite">
      <Rule />
      <Column gap="xs">
        {card.direction === 'lvToX' ? <Meaning {...card} /> : <Latvian {...card} />}
        <Text centred>{`[${word.ipa}]`}</Text>
        <Text size="small" centred tone="muted">
          {grammar.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {example && (
        <Column>
          <Text serif centred lang="lv">
            {example.lv}
          </Text>
          <Text centred tone="muted" lang={targetLang}>
            {example[targetLang]}
          </Text>
        </Column>
      )}
      {others.length > 0 && (
        <Text size="small" centred tone="muted">
          {t('review.also', { meanings: others.join(' · ') })}
        </Text>
      )}
      <Button kind="plain" label={t('review.openEntry')} onPress={() => openEntry({ word })} />
    </Column>
  );
}
