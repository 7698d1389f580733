// Follows expo-file-system's FileSystemPath.swift and FileSystemFile.swift.

const contents = new Map();
const directoryUris = new Set();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function storeContent(uri, content) {
  if (!directoryUris.has(getParentUri(uri))) throw new Error(`No parent directory for uri=${uri}`);
  contents.set(uri, content);
}

function readContent(uri) {
  if (!contents.has(uri)) throw new Error(`No such file: uri=${uri}`);
  return contents.get(uri);
}

function assertReplaceable(file, shouldOverwrite) {
  if (file.exists && !shouldOverwrite) throw new Error(`File exists: uri=${file.uri}`);
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Directory exists: uri=${this.uri}`);
    if (intermediates) new Directory(getParentUri(this.uri)).create({ intermediates, idempotent });
    directoryUris.add(this.uri);
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    directoryUris.delete(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`No such directory: uri=${this.uri}`);
    const isChild = (uri) => getParentUri(uri) === this.uri;
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...contents.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

export class File {
  static async downloadFileAsync(url, file, { headers, idempotent }) {
    assertReplaceable(file, idempotent);
    storeContent(file.uri, JSON.stringify({ url, headers }));
    return file;
  }

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return contents.has(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  create({ intermediates, overwrite } = {}) {
    assertReplaceable(this, overwrite);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    storeContent(this.uri, '');
  }

  write(text) {
    storeContent(this.uri, text);
  }

  textSync() {
    return readContent(this.uri);
  }

  delete() {
    readContent(this.uri);
    contents.delete(this.uri);
  }

  async copy(destination, { overwrite } = {}) {
    assertReplaceable(destination, overwrite);
    storeContent(destination.uri, readContent(this.uri));
  }

  /** The native move deletes the destination first, so it is not atomic. */
  moveSync(destination, { overwrite } = {}) {
    assertReplaceable(destination, overwrite);
    if (destination.exists) destination.delete();
    storeContent(destination.uri, readContent(this.uri));
    contents.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const Paths = {
  document: new Directory('file:///document'),
  cache: new Directory('file:///cache'),
};

export function resetFileSystem() {
  contents.clear();
  directoryUris.clear();
  directoryUris.add(Paths.document.uri).add(Paths.cache.uri);
}

resetFileSystem();
