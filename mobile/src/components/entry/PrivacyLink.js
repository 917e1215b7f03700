import { openPage } from '../../platform/otherApps';
import { Button, useAction } from '../ui/basics';

export default function PrivacyLink({ address }) {
  const opening = useAction(() => openPage(`${address}/privacy`));
  return <Button variant="quiet" icon="open-outline" title="Privacy" {...opening} />;
}
