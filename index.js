import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createPhoneServices } from '@/platform/phone/createPhoneServices';
import { storeBilling } from '@/platform/phone/storeBilling';

import { name as appName } from './app.json';

// scripts/inlineUrlsPlugin.js validates and inlines both URLs when the bundle is built.
const services = createPhoneServices({
  apiBaseUrl: process.env.TERCET_API_URL,
  privacyPolicyUrl: process.env.TERCET_PRIVACY_POLICY_URL,
  billing: storeBilling,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
