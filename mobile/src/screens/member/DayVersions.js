import { t } from '@lingui/core/macro';
import { isAdmin, isOnTheClock, MAX_REQUEST_CHANGES, versionsOf } from '@team-attendance/rules';
import { useMemo } from 'react';

import VersionsCard from '../../components/days/VersionsCard';
import { Button, toast, useAction } from '../../components/ui';
import { useHours } from '../../store/days/useHours';
import { useVersionKeeping } from '../../store/days/useVersionKeeping';
import { useMinute } from '../../store/offline/useMinute';
import { useNames } from '../../store/offline/useNames';
import { useSession } from '../../store/session/SessionContext';
import { titleOfVersion } from '../../words/days';
import { formatDuration } from '../../words/format';

function KeepButton({ version, keepVersion }) {
  const keep = useAction(async () => {
    await keepVersion(version.maker);
    const worked = formatDuration(version.day.workedMin);
    toast(t`The day now holds ${worked}`);
  });
  return <Button title={t`Keep this one`} {...keep} />;
}

/** A day flagged `two_versions`. An admin keeps one with a tap, and its member asks for one through `onMend`. */
export default function DayVersions({ day, owner, onMend }) {
  const { member, calendar } = useSession();
  const hours = useHours(owner.id);
  const { siteOf } = useNames();
  const now = useMinute();
  const keepVersion = useVersionKeeping(owner.id, day);
  const { date, punches } = day;
  const versions = useMemo(
    () => (hours ? versionsOf(punches, date, { hours, now }) : []),
    [punches, date, hours, now],
  );

  function choiceOf(version) {
    if (isAdmin(member)) return <KeepButton {...{ version, keepVersion }} />;
    const { changes } = version;
    if (!onMend || changes.length > MAX_REQUEST_CHANGES) return null;
    return (
      <Button variant="secondary" title={t`Ask for this one`} onPress={() => onMend({ changes })} />
    );
  }

  if (versions.length === 0) return null;
  const worked = formatDuration(day.workedMin);
  return (
    <VersionsCard
      clock={{ calendar, date, isRunning: isOnTheClock(day) }}
      siteOf={siteOf}
      detail={t`For now the day holds ${worked}.`}
      versions={versions.map((version) => ({
        title: titleOfVersion(version, owner),
        day: version.day,
        choice: choiceOf(version),
      }))}
    />
  );
}
