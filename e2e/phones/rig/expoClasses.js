/** The classes that expo-modules-core's C++ gives to every Expo module. */
export class EventEmitter {
  #listeners = {};

  addListener(name, listener) {
    (this.#listeners[name] ??= new Set()).add(listener);
    return { remove: () => this.#listeners[name].delete(listener) };
  }

  emit(name, event) {
    this.#listeners[name]?.forEach((listener) => listener(event));
  }
}

export class SharedObject extends EventEmitter {
  release() {}
}

/** expo-file-system's classes, over `files`: a Map from each address to its bytes. */
export function fileClasses(files, runtime) {
  class Entry extends SharedObject {
    constructor(uri) {
      super();
      this.uri = uri;
    }

    get exists() {
      return files.has(this.uri);
    }

    validatePath() {}

    create() {
      files.set(this.uri, Buffer.alloc(0));
    }

    delete() {
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
  }

  class FileSystemFile extends Entry {
    bytes = () => runtime.answer(runtime.bytesOf(files.get(this.uri)));
    base64 = () => runtime.answer(files.get(this.uri).toString('base64'));
    write = (content) => files.set(this.uri, Buffer.from(content));

    async move(target) {
      files.set(target.uri, files.get(this.uri));
      files.delete(this.uri);
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory: Entry,
    FileSystemUploadTask: SharedObject,
    FileSystemDownloadTask: SharedObject,
    FileSystemWatcher: SharedObject,
  };
}
