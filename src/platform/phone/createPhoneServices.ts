import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';

import type { PlatformServices } from '../services';
import { getInstallId } from './installId';
import { PhoneDatePicker } from './PhoneDatePicker';
import { pickCsvFile } from './pickCsvFile';
import { shareFile, shareText } from './sharing';

type BuildServices = Pick<PlatformServices, 'apiBaseUrl' | 'privacyPolicyUrl' | 'billing'>;

export function createPhoneServices(buildServices: BuildServices): PlatformServices {
  return {
    ...buildServices,
    appVersion: getVersion(),
    shareText,
    shareFile,
    pickCsvFile,
    DatePicker: PhoneDatePicker,
    getInstallId,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
