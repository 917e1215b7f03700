/** The values in a stream that has a line of JSON for each. readline would read far ahead of a slow reader. */
export async function* jsonLinesIn(input) {
  let rest = '';
  for await (const text of input.setEncoding('utf8')) {
    const lines = (rest + text).split('\n');
    rest = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
}
