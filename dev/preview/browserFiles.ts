import { Buffer } from 'buffer';

import { del, entries, set } from 'idb-keyval';

import type { DocumentPicker } from '../../src/services/documentPicker.service';
import type { FileSystem } from '../../src/services/fileSystem.service';
import { MemoryFileSystem } from '../standIns/MemoryFileSystem';

/** Returns a file system that is mirrored to IndexedDB, so that data survives a reload. */
export async function createBrowserFileSystem(): Promise<MemoryFileSystem> {
  const files = new Map(await entries<string, Uint8Array>());
  return new MemoryFileSystem(files, (path, content) => (content ? set(path, content) : del(path)));
}

/** Opens the browser's file dialog. Resolves to undefined when the user cancels. */
export function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile('*/*');
      return (
        file && {
          sizeBytes: file.size,
          copyTo: async path =>
            fileSystem.writeBase64(path, Buffer.from(await file.arrayBuffer()).toString('base64')),
        }
      );
    },
  };
}
