import { MAX_QUERY_LENGTH, type Answer, type Direction } from '@/dictionary/search/search';
import { describeDirection } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { isCyrillic, wordsOf } from '@/latvian/text';
import { openReader } from '@/state/reader-text';
import { useSettings } from '@/state/services';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ExplanationNote } from '@/words/explanation-note';
import { QueryChips } from './query-chips';

export interface HeaderProps extends Answer {
  query: string;
  onQuery: (query: string) => void;
  onDirection: (direction: Direction) => void;
}

/** Whatever a search says besides its rows. */
export function ResultsHeader({
  query,
  results,
  suggestions,
  explanation,
  otherDirection,
  tooLong,
  onQuery,
  onDirection,
}: HeaderProps) {
  const { t } = useI18n();
  const { targetLang } = useSettings();
  const isText = tooLong || (wordsOf(query).length > 2 && !isCyrillic(query));
  return (
    <>
      {results.length === 0 && (
        <Column padded gap="xs">
          <Text role="status" size="title" serif strong>
            {t(tooLong ? 'search.tooLong' : 'search.noMatch')}
          </Text>
          <Text tone="muted">
            {t(tooLong ? 'search.tooLong.text' : 'search.noMatch.text', { count: MAX_QUERY_LENGTH })}
          </Text>
        </Column>
      )}
      {(isText || otherDirection) && (
        <Column padded gap="s">
          {isText && (
            <Button
              kind="filled"
              icon="BookOpenText"
              label={t('search.readAsText')}
              onPress={() => openReader(query)}
            />
          )}
          {otherDirection && (
            <Button
              label={t('search.otherDirection', {
                direction: describeDirection(t, otherDirection, targetLang),
              })}
              onPress={() => onDirection(otherDirection)}
            />
          )}
        </Column>
      )}
      {suggestions.length > 0 && (
        <Column padded>
          <QueryChips
            title={t('search.didYouMean')}
            queries={results.length > 0 ? suggestions.slice(0, 2) : suggestions}
            onQuery={onQuery}
          />
        </Column>
      )}
      {explanation && <ExplanationNote explanation={explanation} />}
    </>
  );
}
