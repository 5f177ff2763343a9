import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createPhoneServices } from '@/platform/phone/createPhoneServices';
import { storeBilling } from '@/platform/phone/storeBilling';

import { name as appName } from './app.json';

// scripts/inlineApiUrlPlugin.js validates and inlines TERCET_API_URL when the bundle is built.
const services = createPhoneServices(process.env.TERCET_API_URL, storeBilling);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
