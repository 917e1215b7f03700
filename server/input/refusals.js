import { Refusal } from '#rules';

/** Another team's things get the same answer as things that do not exist. */
export const notFound = (noun) => new Refusal('not_found', `That ${noun} was not found.`);

export const notAllowed = () => new Refusal('forbidden', 'Not allowed');

export const idTaken = () => new Refusal('id_taken', 'That id is already in use.');
