/**
 * Something that cannot be done. Programs act on its `code`. People are told its `reason`, the id of a
 * sentence in server/words or the app's phoneReasons.js, with the `values` that it names.
 * Where the id is not known, `message` is shown. So a screen may give its own sentence as the reason.
 */
export class Refusal extends Error {
  constructor(code, reason, values, message = reason) {
    super(message);
    this.name = 'Refusal';
    Object.assign(this, { code, reason, values });
  }
}
