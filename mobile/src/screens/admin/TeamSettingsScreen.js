import { t } from '@lingui/core/macro';
import { fields, readSettings, SETTINGS, termsOf } from '@team-attendance/rules';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import HoursFromField from '../../components/settings/HoursFromField';
import LongestShiftField from '../../components/settings/LongestShiftField';
import OvertimeFields, {
  hasStandardHours,
  overtimeValues,
  readOvertime,
} from '../../components/settings/OvertimeFields';
import PayPeriodFields from '../../components/settings/PayPeriodFields';
import TimeZoneField from '../../components/settings/TimeZoneField';
import {
  Banner,
  Button,
  Card,
  Screen,
  SwitchRow,
  TextField,
  toast,
  useLeaveGuard,
  useLiveForm,
  useSubmit,
} from '../../components/ui';
import { deviceTimeZone } from '../../platform/timeZone';
import { useOwnStatus } from '../../store/offline/useOwnTime';
import { useSettingsChange } from '../../store/online/useSettingsChange';
import { useTowns } from '../../store/online/useTowns';
import { useSession } from '../../store/session/SessionContext';
import { changesBetween } from '../../utils/changesBetween';

const switches = () => [
  { name: 'travelEnabled', title: t`Travel punches`, detail: t`Record the drive to each site.` },
  {
    name: 'locationEnabled',
    title: t`Location`,
    detail: t`Only at clock-in and clock-out. Nobody is tracked in between.`,
  },
  {
    name: 'scheduleEnabled',
    title: t`Schedule`,
    detail: t`A chart of planned work for each site.`,
  },
];

// A team that an earlier release saved on this phone lacks the newer settings.
const settingsOf = (org) =>
  Object.fromEntries(
    Object.entries(SETTINGS).map(([name, { initial }]) => [
      name,
      name in org ? org[name] : initial,
    ]),
  );

const valuesOf = (settings) => ({
  ...settings,
  ...overtimeValues(settings),
  longestShiftHours: String(settings.longestShiftHours),
  paidBreakMinutes: String(settings.paidBreakMinutes),
  hoursFrom: null,
});

/** A date that is chosen with no new hours backdates the present ones. */
function withHoursFrom(changes, hoursFrom, settings) {
  if (!hoursFrom) return changes;
  const { timeZone, ...present } = termsOf(settings);
  const hasNewHours = Object.keys(present).some((name) => name in changes);
  return { ...(!hasNewHours && present), ...changes, hoursFrom };
}

export default function TeamSettingsScreen() {
  const { org } = useSession();
  const { today } = useOwnStatus();
  const change = useSettingsChange();
  const [zoneSearch, setZoneSearch] = useState(null);
  const towns = useTowns(zoneSearch);
  const saved = settingsOf(org);
  const form = useLiveForm(valuesOf(saved));
  const { control } = form;
  const [overtime, keepsStandardHours] = useWatch({
    control,
    name: ['overtime', 'keepsStandardHours'],
  });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const { submit, busy, error } = useSubmit(form, async (typed) => {
    const settings = readSettings({ ...typed, ...readOvertime(typed) });
    const changes = changesBetween(saved, settings);
    const answer = await change(withHoursFrom(changes, typed.hoursFrom, settings));
    form.reset(valuesOf(settingsOf(answer)), { keepDirtyValues: false });
    toast(t`Settings saved`);
  });

  return (
    <Screen
      notice={<Banner tone="red" text={error} />}
      footer={<Button grow title={t`Save settings`} busy={busy} onPress={submit} />}
    >
      <Card title={t`Pay period`} icon="calendar">
        <PayPeriodFields control={control} today={today} org={org} />
      </Card>
      <Card title={t`Hours`} icon="time">
        <OvertimeFields form={form} />
        <LongestShiftField
          control={control}
          hasStandardHours={hasStandardHours({ overtime, keepsStandardHours })}
        />
        <TextField
          control={control}
          name="paidBreakMinutes"
          label={t`Longest paid break, in minutes`}
          hint={t`A break no longer than this counts as worked time. With 0, none does.`}
          rule={fields.paidBreakMinutes}
          keyboardType="number-pad"
        />
        <HoursFromField
          control={control}
          today={today}
          hint={
            overtime === 'weekly' || org.weeklyOvertimeHours
              ? t`Overtime is counted again from the start of this date's week. Earlier weeks keep their figures.`
              : undefined
          }
        />
      </Card>
      <Card title={t`Team`} icon="business">
        <TextField control={control} name="name" label={t`Team name`} rule={fields.teamName} />
        <TimeZoneField
          control={control}
          deviceZone={deviceTimeZone()}
          search={zoneSearch}
          onSearch={setZoneSearch}
          towns={towns}
        />
      </Card>
      <Card
        title={t`Features`}
        detail={t`Switching one off hides it and keeps its data.`}
        icon="toggle"
      >
        {switches().map(({ name, ...words }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow {...words} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </Card>
    </Screen>
  );
}
