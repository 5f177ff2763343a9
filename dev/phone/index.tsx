import { AppRegistry, TurboModuleRegistry, type TurboModule } from 'react-native';

import { App } from '@/App';
import { createPhoneServices } from '@/platform/phone/createPhoneServices';

import { name as appName } from '../../app.json';
import { createFakeBilling } from '../fakeBilling';

const API_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

// The API runs beside Metro, whose host differs between an emulator, a simulator and a device.
const { scriptURL } =
  TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
const apiBaseUrl = `http://${new URL(scriptURL).hostname}:${API_PORT}`;
const services = createPhoneServices({
  apiBaseUrl,
  privacyPolicyUrl: 'https://example.com/privacy',
  billing: createFakeBilling(),
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
