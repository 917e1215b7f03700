import { openDatabase, refuseIfNoDatabase } from '../db/connect.js';
import { withDatabase } from '../db/withDatabase.js';
import { replacePassword } from '../services/accounts/accounts.js';
import { randomCode } from '../services/common/randomCode.js';

/** The password is made here, so it stays out of the shell's history and is easy to read aloud. */
export async function giveNewPassword(config, email) {
  refuseIfNoDatabase(config);
  const password = `${randomCode()}-${randomCode()}`.toLowerCase();
  await withDatabase(openDatabase(config), (db) => replacePassword(db, email, password));
  console.log(`${email} is signed out everywhere, and can choose a password under Account.`);
  console.log(`New password: ${password}`);
}
