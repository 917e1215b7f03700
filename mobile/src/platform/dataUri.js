/** A Blob as an address that an Image can show, on a phone and in a browser. */
export const dataUriOf = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new globalThis.FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
