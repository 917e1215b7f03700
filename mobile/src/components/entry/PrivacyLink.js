import { t } from '@lingui/core/macro';

import { useLanguage } from '../../platform/language';
import { openPage } from '../../platform/otherApps';
import { Button, useAction } from '../ui/basics';

export default function PrivacyLink({ address }) {
  const { language } = useLanguage();
  const opening = useAction(() => openPage(`${address}/privacy?lang=${language}`));
  return <Button variant="quiet" icon="open-outline" title={t`Privacy`} {...opening} />;
}
