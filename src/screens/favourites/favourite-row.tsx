import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Word } from '@/dictionary/word';
import { Icon } from '@/ui/icon';
import { SPACE, useColours } from '@/ui/theme';
import { openEntry } from '@/words/open-entry';
import { StarButton, useRemoveFavourite } from '@/words/star-button';
import { WordRow } from '@/words/word-row';

const SWIPE_DISTANCE = 80;

export function FavouriteRow({ word }: { word: Word }) {
  const { accent, paper } = useColours();
  const remove = useRemoveFavourite();
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe with a mouse ends in a press, which must not open the entry.
  const swiping = useRef(false);
  const bin = (alignItems: 'flex-start' | 'flex-end') => (
    <View style={[styles.bin, { alignItems, backgroundColor: accent }]}>
      <Icon icon="Trash2" tone="onAccent" />
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={SWIPE_DISTANCE}
      rightThreshold={SWIPE_DISTANCE}
      renderLeftActions={() => bin('flex-start')}
      renderRightActions={() => bin('flex-end')}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      // If the removal could not be stored, the row is still here and slides back.
      onSwipeableOpen={() => remove(word).then(() => swipeable.current?.close())}
      childrenContainerStyle={{ backgroundColor: paper }}
    >
      <WordRow listed={{ word }} onPress={(listed) => swiping.current || openEntry(listed)}>
        <StarButton word={word} />
      </WordRow>
    </Swipeable>
  );
}

const styles = StyleSheet.create({ bin: { flex: 1, justifyContent: 'center', padding: SPACE.xl } });
