import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import type { Language } from '@/dictionary/languages';
import { useI18n } from '@/i18n/use-i18n';
import { inflects } from '@/latvian/inflection/engine';
import { useSettings } from '@/state/services';
import { useEntry } from '@/state/use-query';
import { Button } from '@/ui/button';
import { NotFound } from '@/ui/dead-ends';
import { LanguageChoice } from '@/ui/language-choice';
import { Column, Row } from '@/ui/layout';
import { Screen, Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AddToDeck } from '@/words/add-to-deck';
import { GlossPanel } from '@/words/gloss-panel';
import { StarButton } from '@/words/star-button';
import type { Tapped } from '@/words/tappable-text';
import { WordSection } from '@/words/word-section';
import { Headword } from './headword';
import { SenseView } from './sense-view';
import { TezaursView } from './tezaurs-view';

export function EntryScreen() {
  const { t } = useI18n();
  const params = useLocalSearchParams<{ id: string; form?: string }>();
  const { uiLang, targetLang } = useSettings();
  const entry = useEntry(Number(params.id));
  // Content below the first sense is usually off screen, so its rendering is deferred.
  const deferredEntry = useDeferredValue(entry, null);
  const [language = uiLang, setLanguage] = useState<Language>();
  const [tapped, setTapped] = useState<Tapped>();
  if (entry === null) return <NotFound />;
  if (!entry) return <Screen />;

  const { word, tezaurs } = entry;
  const senses = deferredEntry ? entry.senses : entry.senses.slice(0, 1);
  const view = { language, tapped, onTap: setTapped };
  return (
    <Screen actions={<StarButton word={word} />}>
      <Scroll>
        <Column gap="m">
          <Headword word={word} />
          <Row wrap>
            {inflects(word) && (
              <Button
                grow
                icon="Table2"
                label={t('inflection')}
                onPress={() => router.push({ pathname: '/inflection/[id]', params })}
              />
            )}
            <AddToDeck lexemeIds={[word.id]} label={t('deck.addTo')} />
          </Row>
        </Column>
        {senses.map((sense, index) => (
          <SenseView key={index} word={word} sense={sense} index={index} {...view} />
        ))}
        <Text size="small" tone="muted">
          {t('entry.machineWritten')}
        </Text>
        {tezaurs.length > 0 && <TezaursView lemma={word.lemma} entries={tezaurs} {...view} />}
        <WordSection title={t('entry.related')} words={deferredEntry?.related} />
      </Scroll>
      {tapped ? (
        <GlossPanel tapped={tapped} onClose={() => setTapped(undefined)} />
      ) : (
        <Column padded>
          <LanguageChoice
            label={t('entry.definitionLanguage')}
            options={[...new Set([uiLang, 'lv', targetLang] as const)]}
            value={language}
            onChange={setLanguage}
          />
        </Column>
      )}
    </Screen>
  );
}
