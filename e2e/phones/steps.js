import { PASSWORD } from '../support/server.js';
import { SERVER_ADDRESS } from './rig/network.js';

export const DATE = '2027-03-10';

export const inviteLink = (code) =>
  `teamattendance://join/${code}?server=${encodeURIComponent(SERVER_ADDRESS)}`;

export async function chooseServer(phone) {
  phone.launch();
  await phone.type(/server address/, SERVER_ADDRESS);
  await phone.tap('Continue');
  await phone.tap('Use this server');
}

export async function enterCredentials(phone, email, action) {
  await phone.type('E-mail', email);
  await phone.type('Password', PASSWORD);
  await phone.tap(action);
}

export async function signIn(phone, person) {
  await chooseServer(phone);
  await enterCredentials(phone, person.email, 'Sign in');
  await phone.see('Not started');
}

export const THE_DAY = `from=${DATE}&to=${DATE}`;

export const punchesOf = async (person) => (await person.get(`/punches?${THE_DAY}`)).punches;

/** Resolves with the person's punches, once the server has that many. */
export const sentPunches = (count, person, phone) =>
  phone.waitFor(`${count} punches on the server`, async () => {
    const punches = await punchesOf(person);
    return punches.length === count && punches;
  });

// To the ten minutes, since the clock runs on while a journey does.
export const summaryOf = (punches) =>
  punches.map(({ deviceTime, type, source }) => `${deviceTime.slice(11, 15)}0 ${type} ${source}`);
