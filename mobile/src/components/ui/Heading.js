import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** The title of a card, a sheet or a part of a page. */
export default function Heading({ title, detail, icon, trailing }) {
  return (
    <Row gap={spacing.sm}>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
