import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import QueryState from './QueryState';
import Screen from './Screen';

/**
 * A Screen whose body is a virtualised list of `items`, under `header`. With a react-query `query`
 * it also shows loading, failure and the age of old data. `children` is the place for its sheets.
 * For `shapeOf`, see SteadyList.
 */
export default function ListScreen({
  query,
  items = [],
  renderItem,
  keyOf = (item) => item.id,
  shapeOf,
  header,
  empty,
  ...props
}) {
  const isLoaded = !query || query.data !== undefined;
  const list = {
    data: items,
    keyExtractor: keyOf,
    shapeOf,
    renderItem: ({ item, index }) => renderItem(item, index),
    ListHeaderComponent: (
      <View style={styles.header}>
        {header}
        {query && <QueryState query={query} />}
      </View>
    ),
    ListEmptyComponent: isLoaded && empty ? <View>{empty}</View> : null,
  };
  return <Screen list={list} onRefresh={query?.refetch} {...props} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
