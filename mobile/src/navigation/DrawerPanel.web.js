import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';

import { useAfterPaint } from '../components/ui';

/** The drawer and its backdrop. They lie over the tabs and not around them, so Home need not wait. */
export default function DrawerPanel({ isOpen, options, onClose, children }) {
  const isPainted = useAfterPaint(true);
  useEffect(() => {
    if (!isOpen) return undefined;
    const closeOnEscape = ({ key }) => key === 'Escape' && onClose();
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [isOpen, onClose]);

  if (!isPainted) return null;
  return (
    <Drawer
      open={isOpen}
      onClose={onClose}
      renderDrawerContent={() => children}
      style={[StyleSheet.absoluteFill, !isOpen && styles.shut]}
      drawerStyle={options.drawerStyle}
      overlayStyle={{ backgroundColor: options.overlayColor }}
      overlayAccessibilityLabel={options.overlayAccessibilityLabel}
    />
  );
}

const styles = StyleSheet.create({
  shut: { pointerEvents: 'none' },
});
