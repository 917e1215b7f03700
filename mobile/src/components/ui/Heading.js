import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** The title of a card, a sheet or a part of a page. */
export default function Heading({ title, detail, icon, trailing }) {
  return (
    <Row gap={spacing.sm}>
      <View style={styles.words}>
        <Row gap={spacing.sm}>
          {icon && <Icon name={icon} />}
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
        </Row>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  title: { flex: 1 },
});
