/** Something that cannot be done: a stable `code`, and a `message` to show to a person. */
export class Refusal extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}
