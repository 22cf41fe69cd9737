import { useDeferredValue, useMemo, useState } from 'react';
import type { Word } from '@/dictionary/word';
import { useI18n } from '@/i18n/use-i18n';
import { formsOf, type Form } from '@/latvian/inflection/engine';
import {
  FACET_NAMES,
  formsOnPage,
  pagesOf,
  turnsFrom,
  type Choices,
  type Facet,
} from '@/latvian/inflection/pages';
import { Column } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { GridView } from './grid-view';

/** A participle's full name is too long for a segment, and heads its table instead. */
const SUFFIXES: Record<string, string> = {
  'ptcp.pst.act': '-is',
  'ptcp.pst.pass': '-ts',
  'ptcp.prs.act': '-ošs',
  'ptcp.prs.pass': '-ams',
};

/** A word's tables, opened at the first page that has a marked form. */
export function InflectionTables({ word, isMarked }: { word: Word; isMarked: (form: Form) => boolean }) {
  const { t } = useI18n();
  const pages = useMemo(() => pagesOf(formsOf(word)), [word]);
  const [page, setPage] = useState(() => pages.find((each) => formsOnPage(each).some(isMarked)) ?? pages[0]);
  // The first grid fills the viewport, so rendering the others is deferred.
  const gridCount = useDeferredValue(Infinity, 1);
  if (!page) return null;

  const labelOf = (facet: Facet, option: Choices[Facet]) =>
    SUFFIXES[option] ??
    t(option ? `tag.${option}` : facet === 'degree' ? 'facet.degree.plain' : 'facet.polarity.plain');
  const facets = FACET_NAMES.map((facet) => ({ facet, turns: turnsFrom(pages, page, facet) })).filter(
    ({ turns }) => turns.size > 1,
  );

  return (
    <Column gap="l">
      {facets.length > 0 && (
        <Column gap="s">
          {facets.map(({ facet, turns }) => (
            <Segmented
              key={facet}
              label={t(`facet.${facet}`)}
              options={[...turns.keys()]}
              value={page.choices[facet]}
              labelOf={(option) => labelOf(facet, option)}
              onChange={(option) => setPage(turns.get(option))}
            />
          ))}
        </Column>
      )}
      {page.grids.slice(0, gridCount).map((grid) => (
        <GridView key={grid.tags} grid={grid} isMarked={isMarked} />
      ))}
    </Column>
  );
}
