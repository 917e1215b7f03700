import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// A4 on its side, in points. iOS takes its margins from here, and Android from the page's CSS.
const MARGIN = 28;
const PAGE = {
  width: 842,
  height: 595,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  // Android would otherwise follow the phone's font scale, and the tables would not fit.
  textZoom: 100,
};

/** The app that a file is shared with may read it later, so it stays until the next export. */
function replaceLastFile(name) {
  const folder = new Directory(Paths.cache, 'reports');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

export async function shareFile({ name, mimeType, bytes }) {
  const file = replaceLastFile(name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function sharePageAsPdf({ name, html }) {
  const printed = new File((await printToFileAsync({ html, ...PAGE })).uri);
  const file = replaceLastFile(name);
  await printed.move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: name });
}
