// Accounts, teams, members and invites.
export default [
  /*i18n*/ {
    id: 'account:exists',
    message: 'That e-mail address already has an account. Sign in.',
  },
  /*i18n*/ { id: 'account:email_taken', message: 'Another account has that e-mail address.' },
  /*i18n*/ { id: 'account:wrong_credentials', message: 'The e-mail address or password is wrong.' },
  /*i18n*/ { id: 'account:wrong_password', message: 'The current password is wrong.' },
  /*i18n*/ { id: 'account:sign_in_ended', message: 'Sign in again.' },
  /*i18n*/ {
    id: 'account:recently_recovered',
    message:
      'This account was entered with a sign-in code, so this has to wait {days} days from then.',
  },
  /*i18n*/ {
    id: 'account:already_in_team',
    message: 'You are already in a team. An account is in one team at a time.',
  },
  /*i18n*/ { id: 'code:not_found', message: 'Code not found' },
  /*i18n*/ { id: 'code:expired', message: 'Code expired' },
  /*i18n*/ {
    id: 'code:has_place',
    message:
      'This code is for a person who has no account, and yours already has a place in this team.',
  },
  /*i18n*/ { id: 'invite:already_joined', message: '{displayName} has already joined.' },
  /*i18n*/ { id: 'invite:reactivate_first', message: 'Reactivate {displayName} first.' },
  /*i18n*/ {
    id: 'member:name_taken',
    message: 'This team already has a member called {displayName}.',
  },
  /*i18n*/ {
    id: 'member:deactivated',
    message: 'You are no longer active in this team. Ask an admin to reactivate you.',
  },
  /*i18n*/ {
    id: 'member:left_long_ago',
    message: 'You left this team over {days} days ago, so only an admin can change your days.',
  },
  /*i18n*/ {
    id: 'member:payroll_id_taken',
    message: 'Another member has the payroll ID {payrollId}.',
  },
  /*i18n*/ { id: 'member:account_deleted', message: '{displayName} has deleted their account.' },
  /*i18n*/ { id: 'member:in_other_team', message: '{displayName} has since joined another team.' },
  /*i18n*/ {
    id: 'member:role_needs_account',
    message: '{displayName} needs an account for another role.',
  },
  /*i18n*/ {
    id: 'member:lead_needs_account',
    message: '{displayName} needs an account to lead a crew.',
  },
  /*i18n*/ {
    id: 'team:needs_owner',
    message: '{teamName} needs an owner. Make someone else an owner first.',
  },
  /*i18n*/ {
    id: 'team:too_many_without_account',
    message: 'A team holds up to {max} people who have no account.',
  },
  /*i18n*/ {
    id: 'team:new_ones_off',
    message: 'This server takes no new teams. Join one with its invite code.',
  },
  /*i18n*/ {
    id: 'team:in_use',
    message: 'A team with other members or punches cannot be discarded.',
  },
];
