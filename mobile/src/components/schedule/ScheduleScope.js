import { t } from '@lingui/core/macro';
import { CALENDAR_MONTHS, periodAfter, periodBefore } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDate } from '../../words/format';
import SiteField from '../sites/SiteField';
import { Chips, Stepper, useRoom } from '../ui';

const viewOptions = () => [
  { value: false, title: t`One site` },
  { value: true, title: t`All sites` },
];

/** Chooses what the chart shows: `scope` is `{allSites, siteId, month}`. `onChange` gets a part of it. */
export default function ScheduleScope({ scope, site, sites, onChange, children }) {
  const { allSites, month } = scope;
  const { gutter, isSideways } = useRoom();
  const half = isSideways && styles.half;
  return (
    <View style={[styles.scope, isSideways && styles.low, { paddingHorizontal: gutter }]}>
      <View style={[styles.choices, isSideways && styles.beside]}>
        <View style={half}>
          <Chips
            label={t`View`}
            hideLabel
            grow
            options={viewOptions()}
            value={allSites}
            onChange={(value) => onChange({ allSites: value })}
          />
        </View>
        <View style={half}>
          {allSites ? (
            <Stepper
              unit="month"
              title={formatDate(month.from, 'monthAndYear')}
              onPrevious={() => onChange({ month: periodBefore(month, CALENDAR_MONTHS) })}
              onNext={() => onChange({ month: periodAfter(month, CALENDAR_MONTHS) })}
            />
          ) : (
            <SiteField site={site} choices={sites} onChange={(siteId) => onChange({ siteId })} />
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { gap: spacing.md, paddingVertical: spacing.md },
  low: { paddingVertical: spacing.xs },
  choices: { gap: spacing.md },
  beside: { flexDirection: 'row', alignItems: 'flex-end' },
  half: { flex: 1 },
});
