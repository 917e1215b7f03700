import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { Button, Card, ListRow, Text } from '../ui';

/**
 * What is wrong with a day: `flags` are `[{flag, title, detail, stake?, mend?, note?}]`. `mend` and `accept` are
 * Button's props, and `footnote` stands in for an `accept` that the viewer does not have.
 */
export default function FlagsCard({ flags, accept, footnote }) {
  return (
    <Card role="group" aria-label={t`Flags`} style={styles.card}>
      {flags.map(({ flag, title, detail, stake, mend, note }) => (
        <View key={flag} style={styles.flag}>
          <ListRow flat icon="flag" tone="red" style={styles.words} {...{ title, detail }}>
            {Boolean(stake) && <Text variant="strong">{stake}</Text>}
          </ListRow>
          {mend && <Button {...mend} />}
          {Boolean(note) && <Text variant="strong">{note}</Text>}
        </View>
      ))}
      {accept ? (
        <Button variant="secondary" title={t`Accept`} {...accept} />
      ) : (
        <Text variant="detail">{footnote}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderColor: tones.red.border },
  flag: { gap: spacing.md },
  words: { alignItems: 'flex-start' },
});
