import { moveFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import type { DocumentPicker } from '../documentPicker.service';

import { preparePath } from './fileSystem';

async function copyDocument(uri: string, path: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  await moveFile(decodeURIComponent(copy.localUri), await preparePath(path));
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      const [{ uri, size }] = await pick({ mode: 'import' });
      return { sizeBytes: size ?? undefined, copyTo: path => copyDocument(uri, path) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return undefined;
      }
      throw error;
    }
  },
};
