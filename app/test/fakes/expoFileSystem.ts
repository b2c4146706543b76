// Replaces expo-file-system in the tests of the real adapters. It throws where the library does.

/** File contents by URI. */
export const files = new Map<string, Uint8Array>();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

class Entry {
  uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  private listUris() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
  }

  delete() {
    for (const uri of this.listUris()) files.delete(uri);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }

  async bytes() {
    const content = files.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist`);
    return content;
  }

  async base64() {
    return btoa(String.fromCharCode(...(await this.bytes())));
  }

  write(content: Uint8Array) {
    files.set(this.uri, content);
  }

  async copy(destination: File) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(await this.bytes());
  }

  async move(destination: File) {
    await this.copy(destination);
    this.delete();
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
