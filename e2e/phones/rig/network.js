import { inert } from './inert.js';

/** The address that the phone knows. Its requests go to the test's own server, and nowhere else. */
export const SERVER_ADDRESS = 'https://crew.example';

/** React Native's Networking module, with the two that read what it downloads. */
export function networkModules({ runtime, platform, hardware, serverUrl, complain }) {
  const blobs = new Map();
  let lastIosId = 0;

  function dataOf(bytes, responseType, type) {
    if (responseType !== 'blob') return bytes.toString(responseType === 'text' ? 'utf8' : 'base64');
    const blobId = `blob-${blobs.size}`;
    blobs.set(blobId, bytes);
    return { blobId, offset: 0, size: bytes.length, type };
  }

  async function exchange(id, { method, url, headers, data, responseType }) {
    if (!url.startsWith(`${SERVER_ADDRESS}/`)) return complain(`A request went to ${url}`);
    if (!hardware.hasSignal) throw new Error('The Internet connection appears to be offline.');
    await hardware.slowLine;
    if (runtime.isSuspended()) throw new Error('The network connection was lost.');
    const body = data?.base64 ? Buffer.from(data.base64, 'base64') : data?.string;
    const reply = await fetch(url.replace(SERVER_ADDRESS, serverUrl), { method, headers, body });
    const bytes = Buffer.from(await reply.arrayBuffer());
    // A 401 is how the app learns to renew its token.
    if (!reply.ok && reply.status !== 401) complain(`${reply.status} from ${url}: ${bytes}`);
    const replyHeaders = Object.fromEntries(reply.headers);
    const received = dataOf(bytes, responseType, replyHeaders['content-type']);
    runtime.emit('didReceiveNetworkResponse', [id, reply.status, replyHeaders, url]);
    runtime.emit('didReceiveNetworkData', [id, received]);
  }

  const send = (id, request) =>
    exchange(id, request).then(
      () => runtime.emit('didCompleteNetworkResponse', [id, null]),
      (error) => runtime.emit('didCompleteNetworkResponse', [id, error.message, false]),
    );

  const SEND_REQUEST = {
    android: (method, url, id, headers, data, responseType) =>
      send(id, { method, url, headers, data, responseType }),
    ios(request, onStart) {
      onStart(++lastIosId);
      send(lastIosId, request);
    },
  };

  return {
    Networking: inert({ sendRequest: SEND_REQUEST[platform] }),
    BlobModule: inert({ getConstants: () => ({ BLOB_URI_SCHEME: 'blob' }) }),
    FileReaderModule: {
      readAsDataURL: ({ blobId, type }) =>
        runtime.answer(`data:${type};base64,${blobs.get(blobId).toString('base64')}`),
    },
  };
}
