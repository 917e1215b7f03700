import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import IconButton from './IconButton';
import Input from './Input';

export default function SearchField({ label, value, onChange, ...props }) {
  return (
    <Input
      icon="search-outline"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton variant="plain" icon="close" label={t`Clear`} onPress={() => onChange('')} />
        )
      }
      style={styles.search}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  search: { backgroundColor: colors.card },
});
