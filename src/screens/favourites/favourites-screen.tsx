import { useMemo, useState } from 'react';
import { useI18n } from '@/i18n/use-i18n';
import { sortLatvian } from '@/latvian/collation';
import { useWords } from '@/state/use-query';
import { useFavouriteIds } from '@/state/use-study';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { FavouriteRow } from './favourite-row';

const ORDERS = ['byDate', 'byAlphabet'] as const;

export function FavouritesScreen() {
  const { t } = useI18n();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byDate');
  const ids = useFavouriteIds();
  const newest = useWords(ids);
  const words = useMemo(
    () => (order === 'byDate' ? (newest ?? []) : sortLatvian(newest ?? [], ({ lemma }) => lemma)),
    [newest, order],
  );
  return (
    <Screen tab title={t('favourites')}>
      {ids.length === 0 ? (
        <Notice icon="Star" title={t('favourites.empty')} />
      ) : (
        <>
          <Column padded>
            <Segmented
              label={t('favourites.order')}
              options={ORDERS}
              value={order}
              onChange={setOrder}
              labelOf={(option) => t(`favourites.${option}`)}
            />
          </Column>
          <List
            items={words}
            keyOf={({ id }) => id}
            topKey={order}
            render={(word) => <FavouriteRow word={word} />}
          />
        </>
      )}
    </Screen>
  );
}
