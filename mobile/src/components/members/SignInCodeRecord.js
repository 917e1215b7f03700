import { describeSignInCode } from '../../words/invites';
import { Banner } from '../ui';

/** Who gave sign-in codes for an account, and when each was used. */
export default function SignInCodeRecord({ codes = [], calendar }) {
  const text = codes.map((given) => describeSignInCode(given, calendar)).join('\n');
  return <Banner icon="key" text={text} />;
}
