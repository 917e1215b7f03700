import { t } from '@lingui/core/macro';

import { formatDate } from './format';
import { wordRefusal } from './refusals';

/** `confirm`'s question. `isLastOwner`: no admin would be left to bring them back. */
export const leavingQuestion = ({ name: teamName }, isLastOwner) => ({
  title: t`Leave ${teamName}?`,
  text: isLastOwner
    ? t`The team closes, and keeps your hours. You can reopen it from Account whenever you are in no other team.`
    : t`The team keeps your hours, and you can see them until you join another. You can no longer clock in there, and only one of its admins can bring you back.`,
  confirmTitle: t`Leave team`,
  danger: true,
});

/** `{title, text}` for what the server says stands in the way of leaving or deleting. */
export function describeObstacle(obstacle) {
  const { error, values } = obstacle;
  if (error === 'last_owner') {
    const { teamName } = values;
    return {
      title: t`${teamName} needs an owner`,
      text: t`Other people’s hours depend on it. Make someone else an owner first, under Members. They have to be active and have an account.`,
    };
  }
  if (error === 'recently_recovered') {
    const date = formatDate(values.until.slice(0, 10));
    return {
      title: t`Not so soon after a sign-in code`,
      text: t`Someone else could have used the code, so this account can be deleted only after ${date}.`,
    };
  }
  return { title: t`Not yet`, text: wordRefusal(obstacle) };
}
