import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { createFakeBilling } from '../fakeBilling';
import { createBrowserServices } from './browserServices';
import { loadFonts } from './loadFonts';
import './preview.css';

const billing = createFakeBilling();
// Lets the browser console and the end-to-end tests select the store's answer.
Object.assign(window, { fakeBilling: billing });

// The preview server proxies /api, so the API needs no CORS headers.
const services = createBrowserServices(`${location.origin}/api`, billing);

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no #root element');
}
await loadFonts();
createRoot(rootElement).render(<App services={services} />);
