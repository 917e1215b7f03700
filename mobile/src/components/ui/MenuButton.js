import { DrawerActions, useNavigation } from '@react-navigation/native';

import IconButton from './IconButton';

export default function MenuButton({ variant }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="menu"
      label="Menu"
      variant={variant}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
