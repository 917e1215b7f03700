/** Something that cannot be done: a stable `code`, a `message` to show, and any `values` that it names. */
export class Refusal extends Error {
  constructor(code, message, values) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}
