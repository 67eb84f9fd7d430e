import { CachesDirectoryPath, moveFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import type { Sharing } from '../sharing.service';

import { deleteAbsolutePath, resolvePath } from './fileSystem';

export const nativeSharing: Sharing = {
  async shareText({ title, text }) {
    await Share.open({ title, subject: title, message: text, failOnCancel: false });
  },
  async shareFile({ path, mimeType }) {
    // The FileProvider of react-native-share exposes the cache directory, not the documents directory.
    const cachePath = `${CachesDirectoryPath}/${path.slice(path.lastIndexOf('/') + 1)}`;
    await deleteAbsolutePath(cachePath);
    await moveFile(resolvePath(path), cachePath);
    await Share.open({ url: `file://${cachePath}`, type: mimeType, failOnCancel: false });
  },
  copyText(text) {
    Clipboard.setString(text);
    return Promise.resolve();
  },
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },
};
