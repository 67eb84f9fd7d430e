import { Buffer } from 'buffer';

import type { ByteRange, FileInfo, FileSystem } from '../../src/services/fileSystem.service';

/** An in-memory file system. Like iOS, it rejects a move onto an existing path. */
export class MemoryFileSystem implements FileSystem {
  /** `onChange` receives each modified path and its content, which is undefined after a deletion. */
  constructor(
    readonly files = new Map<string, Uint8Array>(),
    private readonly onChange?: (path: string, content: Uint8Array | undefined) => Promise<void>,
  ) {}

  hasPath = (path: string): Promise<boolean> => Promise.resolve(this.findPaths(path).length > 0);

  readText = async (path: string): Promise<string> => (await this.readBuffer(path)).toString();

  readBase64 = async (path: string, range?: ByteRange): Promise<string> =>
    (await this.readBuffer(path)).toString(
      'base64',
      range?.offset,
      range && range.offset + range.length,
    );

  writeText = (path: string, text: string): Promise<void> =>
    this.setContent(path, Buffer.from(text));

  writeBase64 = (path: string, base64: string): Promise<void> =>
    this.setContent(path, Buffer.from(base64, 'base64'));

  appendBase64 = (path: string, base64: string): Promise<void> =>
    this.setContent(
      path,
      Buffer.concat([this.files.get(path) ?? new Uint8Array(), Buffer.from(base64, 'base64')]),
    );

  movePath = async (sourcePath: string, destinationPath: string): Promise<void> => {
    const paths = this.findPaths(sourcePath);
    if (paths.length === 0) {
      throw new Error(`ENOENT: sourcePath ${sourcePath} does not exist`);
    }
    if (await this.hasPath(destinationPath)) {
      throw new Error(`EEXIST: destinationPath ${destinationPath} already exists`);
    }
    await Promise.all(
      paths.flatMap(path => [
        this.setContent(destinationPath + path.slice(sourcePath.length), this.files.get(path)),
        this.setContent(path, undefined),
      ]),
    );
  };

  deletePath = async (path: string): Promise<void> => {
    await Promise.all(this.findPaths(path).map(match => this.setContent(match, undefined)));
  };

  listFiles = (directory: string): Promise<FileInfo[]> =>
    Promise.resolve(
      this.findPaths(directory)
        .map(path => ({
          name: path.slice(directory.length + 1),
          sizeBytes: this.files.get(path)?.length ?? 0,
        }))
        .filter(file => !file.name.includes('/')),
    );

  clearCache = (): Promise<void> => this.deletePath('cache');

  getUri = (path: string): string =>
    `data:image/jpeg;base64,${Buffer.from(this.files.get(path) ?? []).toString('base64')}`;

  /** Returns `path` when it is a file, and the files below it when it is a directory. */
  private findPaths(path: string): string[] {
    const prefix = `${path}/`;
    return this.files.has(path)
      ? [path]
      : [...this.files.keys()].filter(key => key.startsWith(prefix));
  }

  private readBuffer(path: string): Promise<Buffer> {
    const content = this.files.get(path);
    return content
      ? Promise.resolve(Buffer.from(content.buffer, content.byteOffset, content.length))
      : Promise.reject(new Error(`ENOENT: path ${path} does not exist`));
  }

  private async setContent(path: string, content: Uint8Array | undefined): Promise<void> {
    if (content) {
      this.files.set(path, content);
    } else {
      this.files.delete(path);
    }
    await this.onChange?.(path, content);
  }
}
