/** `confirm`'s question. */
export const leavingQuestion = (org) => ({
  title: `Leave ${org.name}?`,
  text: 'The team keeps your hours, and you can see them until you join another. You can no longer clock in there, and only one of its admins can bring you back.',
  confirmTitle: 'Leave team',
  danger: true,
});
