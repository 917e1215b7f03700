export const asSent = (value) => value;

/** The fields of `body` that have a reader, each as its reader cleans it. Absent ones stay absent. */
export const readFields = (body, readers) =>
  Object.fromEntries(
    Object.entries(readers)
      .filter(([name]) => body[name] !== undefined)
      .map(([name, read]) => [name, read(body[name])]),
  );

export const UUID_PATTERN = /^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/;
