import type { Word } from '@/dictionary/word';
import { FullWidth, Section } from '@/ui/layout';
import { WordRow } from './word-row';

/** A short list of words under a heading, or nothing if there are none. */
export function WordSection({
  title,
  words = [],
  noteOf,
}: {
  title: string;
  words?: Word[];
  noteOf?: (word: Word) => string;
}) {
  if (words.length === 0) return null;
  return (
    <Section title={title}>
      <FullWidth>
        {words.map((word, place) => (
          <WordRow key={place} listed={{ word }} note={noteOf?.(word)} />
        ))}
      </FullWidth>
    </Section>
  );
}
