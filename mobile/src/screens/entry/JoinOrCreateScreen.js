import { t } from '@lingui/core/macro';
import { useState } from 'react';

import EntryPage from '../../components/entry/EntryPage';
import { Button, Row } from '../../components/ui';
import { useSession } from '../../store/session/SessionContext';
import DeleteAccountSheet from './DeleteAccountSheet';
import OpenInApp from './OpenInApp';
import { useJoinForm } from './useJoinForm';
import { useSignOut } from './useSignOut';
import WaysIn from './WaysIn';

export default function JoinOrCreateScreen() {
  const { email } = useSession().user;
  const signOut = useSignOut();
  const joining = useJoinForm();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <EntryPage icon="people" title={t`Find your team`} detail={t`Signed in as ${email}`}>
      <WaysIn onDark joining={joining} />
      <OpenInApp />
      <Row>
        <Button grow variant="onDark" title={t`Sign out`} onPress={signOut} />
        <Button grow variant="onDark" title={t`Delete account`} onPress={() => setDeleting(true)} />
      </Row>
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </EntryPage>
  );
}
