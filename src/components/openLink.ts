import { Linking } from 'react-native';

import { showToast } from './toast/toastStore';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', message: "Couldn't open the link. Try again." }),
  );
}
