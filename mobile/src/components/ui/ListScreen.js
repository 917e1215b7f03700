import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import QueryState from './QueryState';
import Screen from './Screen';
import { Shield, useJustSlid } from './Steady';

/**
 * A Screen whose body is a virtualised list of `items`, under `header`. With a react-query `query`
 * it also shows loading, failure and the age of old data. `children` is the place for its sheets.
 * Rows take no tap just after they have slid; `shapeOf` names a row that can also change in place.
 */
export default function ListScreen({
  query,
  items = [],
  renderItem,
  keyOf = (item) => item.id,
  shapeOf = keyOf,
  header,
  empty,
  ...props
}) {
  const isLoaded = !query || query.data !== undefined;
  const hasSlid = useJustSlid(items.map(shapeOf));
  const list = {
    data: items,
    keyExtractor: keyOf,
    renderItem: ({ item, index }) => <Shield isOn={hasSlid}>{renderItem(item, index)}</Shield>,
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
