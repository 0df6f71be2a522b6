import {createRoot} from 'react-dom/client';

import App from '../../App';
import {createAppStore} from '../../src/redux/createAppStore';
import {createFakeDeviceLink} from '../fakeDeviceLink';
import {createSampleSite} from '../simulator/sampleSite';
import {createBrowserAdapters} from '../standIns/browser/createBrowserAdapters';
import {chooseFile} from './chooseFile';
import './preview.css';

const site = createSampleSite();
const adapters = {
  ...createBrowserAdapters({phone: site.phone, chooseFile}),
  deviceLink: createFakeDeviceLink(site),
};
const store = createAppStore(adapters);

// For the Chromium tests, the screenshot scenes and the browser console.
window.preview = {site, adapters, store};

createRoot(document.getElementById('phone')).render(<App store={store} />);
