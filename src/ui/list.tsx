import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '@/i18n/use-i18n';

/** Native only, because the web build of LegendList forwards unknown props to the DOM. */
const KEYBOARD_PROPS = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' } as const });

interface Props<T> {
  items: readonly T[];
  keyOf: (item: T, index: number) => string | number;
  render: (item: T) => ReactNode;
  header?: ReactElement;
  /** Rows are drawn again when this changes. */
  extraData?: unknown;
  /** The list goes back to its top when this changes. */
  topKey?: string;
  /** An estimate, which decides how many rows are drawn at first. */
  rowHeight?: number;
}

export function List<T>({ items, keyOf, render, header, extraData, topKey, rowHeight = 72 }: Props<T>) {
  // A hidden list has no height, and would mount every row if its data changed.
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused ? items : []);
  if (focused && shown !== items) setShown(items);

  // Only rows inside the viewport are rendered until the first scroll event.
  const [hasScrolled, setHasScrolled] = useState(false);
  const list = useRef<LegendListRef>(null);
  useEffect(() => {
    if (list.current?.getState().scroll) void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  const { language } = useI18n();
  const rowInputs = useMemo(() => [extraData, language], [extraData, language]);
  return (
    <LegendList
      ref={list}
      data={shown}
      extraData={rowInputs}
      keyExtractor={(item, index) => String(keyOf(item, index))}
      renderItem={({ item }) => render(item)}
      ListHeaderComponent={header}
      estimatedItemSize={rowHeight}
      drawDistance={hasScrolled ? 400 : 0}
      onScroll={hasScrolled ? undefined : () => setHasScrolled(true)}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      {...KEYBOARD_PROPS}
      style={{ flex: 1 }}
    />
  );
}
