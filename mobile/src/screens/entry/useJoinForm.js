import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { toast } from '../../components/ui';
import { useInviteLink } from '../../store/session/InviteLinkContext';
import { useSession } from '../../store/session/SessionContext';

/** The joining form, filled in from an invite link, and what submits it. */
export function useJoinForm(displayName = '') {
  const { joinTeam } = useSession();
  const link = useInviteLink();
  const form = useForm({ defaultValues: { code: link.code, displayName } });
  const { setValue } = form;

  useEffect(() => {
    if (link.code) setValue('code', link.code);
  }, [link.code, setValue]);

  async function join(values) {
    // Let go first, or Home would answer the link that has just been used.
    link.keep('');
    const { org } = await joinTeam(values);
    link.forget();
    toast(`You joined ${org.name}`);
  }

  return { form, join };
}
