/** `text` with a full stop, unless it ends in one, as a time with "p.m." does. */
export const withFullStop = (text) => (text.endsWith('.') ? text : `${text}.`);

/** `parts` in one line, with a full stop between each two. */
export const joinSentences = (parts) =>
  [...parts.slice(0, -1).map(withFullStop), parts.at(-1)].join(' ');
