/** `list` without `value` if it has it, and with it if not. */
export const toggled = (list, value) =>
  list.includes(value) ? list.filter((each) => each !== value) : [...list, value];
