import { Refusal } from '#rules';

/** Another team's things get the same answer as things that do not exist. */
export const notFound = (thing) => new Refusal('not_found', 'call:not_found', { thing });

export const notAllowed = () => new Refusal('forbidden', 'call:not_allowed');

export const idTaken = () => new Refusal('id_taken', 'call:id_taken');

export const notSignedIn = () => new Refusal('unauthorized', 'call:not_signed_in');

export const codeNotFound = () => new Refusal('not_found', 'code:not_found');

export const codeExpired = () => new Refusal('expired', 'code:expired');

export const serverBusy = () =>
  Object.assign(new Refusal('busy', 'server:busy'), {
    retryAfter: 5,
  });
