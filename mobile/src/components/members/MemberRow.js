import { StyleSheet, View } from 'react-native';

import { addressOf, describeRole } from '../../words/roles';
import { ListRow, Pill, Text } from '../ui';

/** The address has the row's whole width, on one line. Other props go to ListRow. */
export default function MemberRow({ member, ...row }) {
  const isPlain = member.active && member.role === 'member';
  return (
    <ListRow avatar={member.displayName} title={member.displayName} {...row}>
      <Text variant="detail" numberOfLines={1}>
        {addressOf(member)}
      </Text>
      {!isPlain && (
        <View style={styles.role}>
          <Pill {...describeRole(member)} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  role: { alignItems: 'flex-start' },
});
