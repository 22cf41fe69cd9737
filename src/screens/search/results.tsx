import { memo, useCallback } from 'react';
import type { Direction } from '@/dictionary/search/search';
import { useSettings } from '@/state/services';
import { useQuery } from '@/state/use-query';
import { List } from '@/ui/list';
import { WordRow } from '@/words/word-row';
import { Recents } from './recents';
import { ResultsHeader, type HeaderProps } from './results-header';
import { useOpenResult } from './use-open-result';

const DEBOUNCE_MILLISECONDS = 150;

/** Memoised, so that typing does not re-render the previous results. */
const AnswerList = memo(function AnswerList(props: HeaderProps) {
  const open = useOpenResult();
  return (
    <List
      items={props.results}
      keyOf={(_, index) => index}
      topKey={props.query}
      header={<ResultsHeader {...props} />}
      render={(match) => <WordRow listed={match} onPress={() => open(match, props.query)} />}
    />
  );
});

interface Props extends Pick<HeaderProps, 'onQuery' | 'onDirection'> {
  text: string;
  direction: Direction;
}

export function Results({ text, direction, ...callbacks }: Props) {
  const { targetLang: language } = useSettings();
  const query = text.trim();
  const answer = useQuery(
    useCallback(
      async (dictionary) => ({ query, ...(await dictionary.search(query, { language, direction })) }),
      [query, language, direction],
    ),
    query ? DEBOUNCE_MILLISECONDS : 0,
  );
  return answer?.query ? <AnswerList {...answer} {...callbacks} /> : <Recents onQuery={callbacks.onQuery} />;
}
