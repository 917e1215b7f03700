import { t } from '@lingui/core/macro';
import { reloadAppAsync } from 'expo';

/** A button's props for a dead end. A page on a home screen has no reload button of its own. */
export const reloadAction = () => ({
  title: t`Reload`,
  icon: 'refresh',
  onPress: () => reloadAppAsync(),
});
