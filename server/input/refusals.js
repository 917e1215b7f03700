import { Refusal } from '#rules';

/** Another team's things get the same answer as things that do not exist. */
export const notFound = (noun) => new Refusal('not_found', `That ${noun} was not found.`);

export const notAllowed = () => new Refusal('forbidden', 'Not allowed');

export const idTaken = () => new Refusal('id_taken', 'That id is already in use.');

export const notSignedIn = () => new Refusal('unauthorized', 'Sign in to continue.');

export const codeNotFound = () => new Refusal('not_found', 'Code not found');

export const codeExpired = () => new Refusal('expired', 'Code expired');

export const serverBusy = () =>
  Object.assign(new Refusal('busy', 'The server is busy. Try again in a moment.'), {
    retryAfter: 5,
  });
