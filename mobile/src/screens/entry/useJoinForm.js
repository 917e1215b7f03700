import { t } from '@lingui/core/macro';
import { CODE_LENGTH, Refusal } from '@team-attendance/rules';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { confirm, toast } from '../../components/ui';
import { useInvitePreview } from '../../store/online/useInvitePreview';
import { useOpenedLink } from '../../store/session/OpenedLinkContext';
import { useSession } from '../../store/session/SessionContext';

const confirmIsNew = (displayName) =>
  confirm({
    title: t`Have you been in this team before?`,
    text: t`It already has a member called ${displayName}. If that is you, a second account would split your hours in two.`,
    confirmTitle: t`No, I am new here`,
    cancelTitle: t`Yes, that is me`,
  });

const wayIn = (hasAccount = true) =>
  hasAccount
    ? t`Sign out, and sign in to your earlier account. If you forgot its address or password, ask an admin for a sign-in code and choose “Forgot password?”.`
    : t`Ask an admin for your own invite, which brings your hours with it. They find it under Members, by your name.`;

/** JoinCard's props: the joining form, filled in from an invite link, and what submits it. */
export function useJoinForm(displayName = '') {
  const { joinTeam } = useSession();
  const link = useOpenedLink();
  const form = useForm({
    defaultValues: { code: link.code, displayName },
    reValidateMode: 'onSubmit',
  });
  const code = useWatch({ control: form.control, name: 'code' });
  const preview = useInvitePreview(code.length === CODE_LENGTH ? code : '');
  const { setValue } = form;
  const isNewHere = useRef(false);

  useEffect(() => {
    if (link.code) setValue('code', link.code);
  }, [link.code, setValue]);

  async function joinAsNewcomer(values) {
    try {
      return await joinTeam({ ...values, checkName: !isNewHere.current });
    } catch (error) {
      if (error.code !== 'name_taken') throw error;
      isNewHere.current = await confirmIsNew(values.displayName.trim());
      if (isNewHere.current) return joinAsNewcomer(values);
      throw new Refusal('been_here', wayIn(error.values?.hasAccount));
    }
  }

  async function onJoin(values) {
    // Let go first, or Home would answer the link that has just been used.
    link.keep(null);
    const { org } = await joinAsNewcomer(values);
    link.forget();
    const teamName = org.name;
    toast(t`You joined ${teamName}`);
  }

  return { form, onJoin, onPaste: link.noticePasted, linkCode: link.code, preview };
}
