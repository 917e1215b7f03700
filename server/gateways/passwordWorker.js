import bcrypt from 'bcryptjs';

const COST = 10;
// Stands in for an account that does not exist, so that refusing it takes as long as any other.
const NOBODYS_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

export const hash = (password) => bcrypt.hashSync(password, COST);

export const compare = ({ password, passwordHash }) =>
  bcrypt.compareSync(password, passwordHash ?? NOBODYS_HASH) && !bcrypt.truncates(password);
