import { Platform } from 'react-native';

interface StoreLinks {
  name: string;
  subscriptionsUrl: string;
  termsUrl: string;
}

export const STORE: StoreLinks =
  Platform.OS === 'android'
    ? {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
        termsUrl: 'https://play.google.com/about/play-terms/',
      }
    : {
        name: 'the App Store',
        subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
        termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
      };
