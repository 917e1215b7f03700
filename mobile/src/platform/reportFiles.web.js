let lastUrl = null;
let lastFrame = null;

/** A browser never says when it has finished with a file, so each stays until the next export. */
function replaceLastFile(content, type) {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
  lastFrame?.remove();
  lastUrl = URL.createObjectURL(new Blob([content], { type }));
  return lastUrl;
}

export async function shareFile({ name, mimeType, bytes }) {
  const href = replaceLastFile(bytes, mimeType);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Opens the browser's print dialog, which saves PDFs. */
export async function sharePageAsPdf({ name, html }) {
  const src = replaceLastFile(html, 'text/html;charset=utf-8');
  const frame = Object.assign(document.createElement('iframe'), { src, title: name, inert: true });
  // Not `display: none`, which some browsers print as a blank page.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  lastFrame = frame;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
