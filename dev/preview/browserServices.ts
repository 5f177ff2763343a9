import type { Billing } from '@/platform/billing';
import type { PickedFile, PlatformServices, SharedFile } from '@/platform/services';

import { version } from '../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';

const INSTALL_ID_KEY = 'preview.installId';

function downloadFile({ name, mimeType, contents }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickCsvFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,text/csv';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null);
    };
    input.click();
  });
}

function getInstallId(): Promise<string> {
  const installId =
    localStorage.getItem(INSTALL_ID_KEY) ??
    Array.from(crypto.getRandomValues(new Uint8Array(32)), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  localStorage.setItem(INSTALL_ID_KEY, installId);
  return Promise.resolve(installId);
}

export function createBrowserServices(apiBaseUrl: string, billing: Billing): PlatformServices {
  return {
    apiBaseUrl,
    privacyPolicyUrl: 'https://example.com/privacy',
    appVersion: version,
    billing,
    shareText: (message) => navigator.clipboard.writeText(message),
    shareFile: downloadFile,
    pickCsvFile,
    DatePicker: BrowserDatePicker,
    getInstallId,
    hideSplashScreen: () => Promise.resolve(),
    // The web stack hides covered screens with display: none, where a FlashList mounts every row.
    stackScreenOptions: { presentation: 'transparentModal' },
    // The web stack has no form sheet, so the content is aligned to the bottom over a scrim.
    sheetScreenOptions: {
      presentation: 'transparentModal',
      contentStyle: { justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.55)' },
    },
  };
}
