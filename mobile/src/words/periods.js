import { t } from '@lingui/core/macro';

export const payPeriodWords = () => ({
  weekly: t`Every week`,
  fortnightly: t`Every two weeks`,
  twice_monthly: t`Twice a month`,
  monthly: t`Every month`,
});
