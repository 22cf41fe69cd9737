import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { describeGridHeader, PRONOUNS } from '@/i18n/grammar-terms';
import { useI18n } from '@/i18n/use-i18n';
import type { Form } from '@/latvian/inflection/engine';
import type { Grid } from '@/latvian/inflection/pages';
import { Column, Heading } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useContentWidth, useTextScale } from '@/ui/text-scale';
import { RADIUS, SPACE, useColours } from '@/ui/theme';
import { useToast } from '@/ui/toast';
import { Touch } from '@/ui/touch';

const QUESTIONS: Record<string, string> = {
  nom: 'kas?',
  gen: 'kā?',
  dat: 'kam?',
  acc: 'ko?',
  ins: 'ar ko?',
  loc: 'kur?',
};
/** A generous width of one letter, in points, so that a column is never too narrow for its forms. */
const LETTER = { form: 9.4, label: 7.9 };

function Cell({ forms, marked }: { forms: Form[]; marked: boolean }) {
  const { t } = useI18n();
  const { accent, accentWash } = useColours();
  const toast = useToast();
  const [first] = forms;
  if (!first)
    return (
      <Text tone="muted" style={styles.cell}>
        —
      </Text>
    );

  const copy = () =>
    setStringAsync(first.form).then(() => toast({ message: 'table.copied', values: { form: first.form } }));
  return (
    <Touch
      testID={marked ? 'marked-form' : undefined}
      accessibilityHint={t('table.hint')}
      onPress={copy}
      style={[styles.cell, marked && { backgroundColor: accentWash, borderColor: accent }]}
    >
      {forms.map(({ form, prefix, stem, ending }) => (
        <Text key={form} serif lang="lv">
          {prefix + stem}
          <Text serif strong tone="accent">
            {ending}
          </Text>
        </Text>
      ))}
    </Touch>
  );
}

/** Columns that do not fit side by side go below, and labels go above their rows when even one does not. */
export function GridView({ grid, isMarked }: { grid: Grid; isMarked: (form: Form) => boolean }) {
  const { t } = useI18n();
  const border = { borderColor: useColours().rule };
  const scale = useTextScale();
  const width = useContentWidth();
  const { title, rows, columns, cell } = grid;

  const widest = (texts: string[], letter: number) =>
    Math.max(...texts.map(({ length }) => length)) * letter * scale;
  const labelWidth =
    widest(
      rows.flatMap((row) => describeGridHeader(t, grid, row).split(' ')),
      LETTER.label,
    ) +
    SPACE.xs * scale;
  const widthOf = (column: string) =>
    SPACE.m +
    Math.max(
      widest(
        rows.flatMap((row) => cell(row, column).map(({ form }) => form)),
        LETTER.form,
      ),
      column ? widest(describeGridHeader(t, grid, column).split(' '), LETTER.label) : 0,
    );
  const spare = width - Math.max(...columns.map(widthOf));
  const stacked = labelWidth > spare;
  const label = stacked
    ? styles.stackedLabel
    : { width: columns[0] ? labelWidth : Math.min(spare, Math.max(labelWidth, width * 0.42)) };
  const groups: string[][] = [];
  let room = 0;
  for (const column of columns) {
    if (widthOf(column) > room) {
      groups.push([]);
      room = width - (stacked ? 0 : labelWidth);
    }
    groups.at(-1)?.push(column);
    room -= widthOf(column);
  }

  return (
    <Column gap="s">
      {title ? <Heading>{t(`tag.${title}`)}</Heading> : null}
      {groups.map((shown) => (
        <View key={shown.join()} role="table">
          {shown.some(Boolean) && (
            <View role="row" style={[styles.row, border]}>
              <View role="cell" style={label} />
              {shown.map((column) => (
                <View key={column} role="columnheader" style={{ flexGrow: widthOf(column), flexBasis: 1 }}>
                  <Text size="small" strong tone="muted" style={styles.cell}>
                    {describeGridHeader(t, grid, column)}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {rows.map((row) => (
            <View key={row} role="row" style={[styles.row, border]}>
              <View role="rowheader" style={label}>
                <Text size="small" lang={PRONOUNS[row] ? 'lv' : undefined}>
                  {describeGridHeader(t, grid, row)}
                </Text>
                {QUESTIONS[row] && (
                  <Text size="small" serif tone="muted" lang="lv">
                    {QUESTIONS[row]}
                  </Text>
                )}
              </View>
              {shown.map((column) => (
                <View key={column} role="cell" style={{ flexGrow: widthOf(column), flexBasis: 1 }}>
                  <Cell forms={cell(row, column)} marked={cell(row, column).some(isMarked)} />
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 2,
    borderBottomWidth: 1,
  },
  stackedLabel: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  cell: { padding: SPACE.xs, borderRadius: RADIUS.s, borderWidth: 1, borderColor: 'transparent' },
});
