import type { SharedFile } from '@mainstay/frontend/src/services';
import { showToast } from '@mainstay/frontend/src/utils/toast';

import { createChannel } from './channel';
import { browserKeystore } from './keystore';

function downloadFile({ name, mimeType, content }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

/** Fakes of the device services that a browser lacks. */
export function createBrowserServices() {
  const sharedFiles: SharedFile[] = [];
  const links = createChannel<string>();
  return {
    services: {
      keystore: browserKeystore,
      haptics: { play: () => undefined },
      links: { onOpen: links.subscribe },
      sharing: {
        shareFile(file: SharedFile) {
          sharedFiles.push(file);
          return Promise.resolve(downloadFile(file));
        },
      },
      systemSettings: {
        open: () =>
          Promise.resolve(showToast('info', 'A phone opens its settings here')),
      },
    },
    openLink: links.publish,
    getSharedFiles: () => sharedFiles,
  };
}
