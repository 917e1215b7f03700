import { t } from '@lingui/core/macro';

import { Banner } from '../../components/ui';
import { useCrew } from '../../store/offline/useCrew';
import { useSession } from '../../store/session/SessionContext';
import { describeLeftOut, namesOf } from '../../words/crew';

/** Whom a lead's mend goes for and whom it misses, given `useEarlier`'s preview. Nothing for one person's own. */
export default function CrewOfMend({ outcome }) {
  const { request, memberIds, leftOut } = outcome;
  const { member } = useSession();
  const crew = useCrew();
  if (!crew) return null;
  const ids = memberIds ?? request.crewRequests.map(({ memberId }) => memberId);
  const isReached = ({ memberId }) => ids.includes(memberId);
  const others = crew.people.filter(isReached);
  const missed =
    leftOut ??
    crew.companions
      .filter((each) => !isReached(each))
      .map((each) => ({ ...each, reason: 'misfit' }));
  const names = namesOf((request ?? outcome).withMe ? [member, ...others] : others);
  return (
    <>
      {others.length > 0 && <Banner icon="people" text={t`It goes for: ${names}.`} />}
      <Banner tone="amber" text={describeLeftOut(missed)} />
    </>
  );
}
