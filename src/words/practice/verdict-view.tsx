import { diffChars } from 'diff';
import { closest } from 'fastest-levenshtein';
import { useI18n } from '@/i18n/use-i18n';
import type { Verdict } from '@/study/typed-answer';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const TONES = { right: 'good', synonym: 'good', diacritics: 'caution', wrong: 'accent' } as const;

export interface Judged {
  answer: string;
  verdict: Verdict;
}

/** Says how an answer went. Wrong letters are struck out, and missing ones underlined. */
export function VerdictView({ answer, verdict, accepted }: Judged & { accepted: string[] }) {
  const { t } = useI18n();
  const changes =
    verdict === 'diacritics' || verdict === 'wrong'
      ? diffChars(answer.trim(), closest(answer, accepted), { ignoreCase: true })
      : [];
  const line = (label: string, side: 'added' | 'removed') => (
    <Text size="small" tone="muted" centred>
      {`${label}: `}
      {changes.map((change, index) =>
        change[side] ? (
          <Text
            key={index}
            lang="lv"
            size="lead"
            serif
            strong
            tone={side === 'added' ? 'good' : 'accent'}
            style={{ textDecorationLine: side === 'added' ? 'underline' : 'line-through' }}
          >
            {change.value}
          </Text>
        ) : (
          !change.added &&
          !change.removed && (
            <Text key={index} lang="lv" size="lead" serif>
              {change.value}
            </Text>
          )
        ),
      )}
    </Text>
  );
  if (!answer.trim()) return null;
  return (
    <Column role="status">
      <Text strong centred tone={TONES[verdict]}>
        {t(`verdict.${verdict}`, { answer: answer.trim() })}
      </Text>
      {changes.length > 0 && line(t('practice.yours'), 'removed')}
      {changes.length > 0 && line(t('practice.expected'), 'added')}
    </Column>
  );
}
