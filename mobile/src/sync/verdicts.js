/** Our server says that this very request can never succeed. Anything else is worth another try. */
export const isFinalRefusal = (error) => [400, 404, 409, 413, 415].includes(error.status);

export const noVerdict = () =>
  Object.assign(new Error('The server did not confirm this yet.'), { code: 'no_verdict' });
