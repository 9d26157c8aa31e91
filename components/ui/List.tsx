import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '../../constants/layout';

type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A long list of cards, for a `Screen` whose own scrolling is off. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      // Left on, the list follows its first row when a search or a new item reorders it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  gap: { height: SPACE.md },
});
