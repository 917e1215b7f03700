import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@team-attendance/rules';
import { useEffect, useEffectEvent } from 'react';

import { explainFailure, toast } from '../components/ui';
import { useInvitePreview } from '../store/online/useInvitePreview';
import { useOpenedLink } from '../store/session/OpenedLinkContext';
import { useSession } from '../store/session/SessionContext';

function wordsOnOwnTeam(member, { name }, { memberName }) {
  if (memberName) return [t`This invite is for ${memberName}, who has to sign up with it`];
  if (isAdmin(member)) return [t`This link works: it lets anyone join ${name}`];
  if (member.active) return [t`You are already in ${name}`];
  return [t`Only an admin can bring you back into ${name}`, 'red'];
}

/** Answers an invite link opened by someone who has a team already. Most of them just want Home. */
export default function InviteLinkOpener() {
  const navigation = useNavigation();
  const { member, org } = useSession();
  const { code, forget } = useOpenedLink();
  const { data, error } = useInvitePreview(code);
  const isAnswered = Boolean(data || error);

  const answer = useEffectEvent(() => {
    if (data && !data.isSameTeam) return navigation.navigate('JoinTeam');
    if (data) toast(...wordsOnOwnTeam(member, org, data));
    else toast([t`That invite could not be used.`, explainFailure(error)].join(' '), 'red');
    return forget();
  });
  useEffect(() => {
    if (isAnswered) answer();
  }, [isAnswered]);

  return null;
}
