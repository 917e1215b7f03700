export const PAY_PERIOD_TITLES = {
  weekly: 'Every week',
  fortnightly: 'Every two weeks',
  twice_monthly: 'Twice a month',
  monthly: 'Every month',
};
