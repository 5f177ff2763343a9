import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import FileShare from 'react-native-share';

import type { SharedFile } from '../services';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** The file stays in the cache: on Android the receiving app reads it after the sheet closes. */
export async function shareFile({ name, mimeType, contents }: SharedFile): Promise<void> {
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, contents);
  await FileShare.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
}
