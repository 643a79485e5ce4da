export const contentsByUri = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  listUris() {
    return [...contentsByUri.keys()].filter((uri) => uri.startsWith(this.uri));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listUris()) contentsByUri.delete(uri);
  }
}

export class Directory extends Entry {
  // Directories exist implicitly, as URI prefixes.
  create() {}
}

export class File extends Entry {
  write(text: string) {
    contentsByUri.set(this.uri, text);
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  async move(destination: File) {
    destination.write(await this.text());
    this.delete();
  }
}
