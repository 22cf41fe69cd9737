import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';

export function QueryChips({
  title,
  queries,
  onQuery,
}: {
  title: string;
  queries: string[];
  onQuery: (query: string) => void;
}) {
  return (
    <Section title={title}>
      <Row wrap>
        {queries.map((query, place) => (
          <Button key={place} label={query} onPress={() => onQuery(query)} />
        ))}
      </Row>
    </Section>
  );
}
