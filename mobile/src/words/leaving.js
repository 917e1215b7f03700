import { formatDate } from './format';

/** `confirm`'s question. `isLastOwner`: no admin would be left to bring them back. */
export const leavingQuestion = (org, isLastOwner) => ({
  title: `Leave ${org.name}?`,
  text: isLastOwner
    ? 'The team closes, and keeps your hours. You can reopen it from Account whenever you are in no other team.'
    : 'The team keeps your hours, and you can see them until you join another. You can no longer clock in there, and only one of its admins can bring you back.',
  confirmTitle: 'Leave team',
  danger: true,
});

/** `{title, text}` for what the server says stands in the way of leaving or deleting. */
export function describeObstacle({ error, message, values }) {
  if (error === 'last_owner') {
    return {
      title: `${values.teamName} needs an owner`,
      text: 'Other people’s hours depend on it. Make someone else an owner first, under Members. They have to be active and have an account.',
    };
  }
  if (error === 'recently_recovered') {
    return {
      title: 'Not so soon after a sign-in code',
      text: `Someone else could have used the code, so this account can be deleted only after ${formatDate(values.until.slice(0, 10))}.`,
    };
  }
  return { title: 'Not yet', text: message };
}
