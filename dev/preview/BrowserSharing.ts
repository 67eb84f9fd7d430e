import { Buffer } from 'buffer';

import type { FileSystem } from '../../src/services/fileSystem.service';
import type { Sharing } from '../../src/services/sharing.service';

function downloadBlob(fileName: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {
    download: fileName,
    href: URL.createObjectURL(blob),
  }).click();
}

/** Replaces the share sheet with a download. */
export class BrowserSharing implements Sharing {
  canOpenUrls = true;

  constructor(private readonly fileSystem: FileSystem) {}

  shareText: Sharing['shareText'] = ({ title, text }) => {
    downloadBlob(`${title}.txt`, new Blob([text]));
    return Promise.resolve();
  };

  shareFile: Sharing['shareFile'] = async ({ path, mimeType }) => {
    const content = Buffer.from(await this.fileSystem.readBase64(path), 'base64');
    await this.fileSystem.deletePath(path);
    downloadBlob(path.slice(path.lastIndexOf('/') + 1), new Blob([content], { type: mimeType }));
  };

  copyText: Sharing['copyText'] = text => navigator.clipboard.writeText(text);

  openUrl: Sharing['openUrl'] = url => {
    if (this.canOpenUrls) {
      window.open(url, '_blank', 'noopener');
    }
    return Promise.resolve(this.canOpenUrls);
  };
}
