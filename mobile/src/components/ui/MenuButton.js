import { t } from '@lingui/core/macro';
import { DrawerActions, useNavigation } from '@react-navigation/native';

import IconButton from './IconButton';

export default function MenuButton({ variant }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="menu"
      label={t`Menu`}
      variant={variant}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
