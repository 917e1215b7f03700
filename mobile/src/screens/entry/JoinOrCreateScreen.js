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
  const { user } = useSession();
  const signOut = useSignOut();
  const joining = useJoinForm();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <EntryPage icon="people" title="Find your team" detail={`Signed in as ${user.email}`}>
      <WaysIn onDark joining={joining} />
      <OpenInApp />
      <Row>
        <Button grow variant="onDark" title="Sign out" onPress={signOut} />
        <Button grow variant="onDark" title="Delete account" onPress={() => setDeleting(true)} />
      </Row>
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </EntryPage>
  );
}
