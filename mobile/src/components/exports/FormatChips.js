import { t } from '@lingui/core/macro';
import { EXPORT_FORMATS } from '@team-attendance/rules';

import { Chips } from '../ui';

const OPTIONS = Object.entries(EXPORT_FORMATS).map(([value, { title }]) => ({ value, title }));

export default function FormatChips({ value, onChange }) {
  return <Chips label={t`Format`} grow options={OPTIONS} value={value} onChange={onChange} />;
}
