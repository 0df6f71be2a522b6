import {createRoot} from 'react-dom/client';

import App from '../../App';
import {createAppStore} from '../../src/redux/createAppStore';
import {createFakeDeviceLink} from '../fakeDeviceLink';
import {restoreSampleSite, serializeSite} from '../simulator/siteSnapshot';
import {createBrowserAdapters} from '../standIns/browser/createBrowserAdapters';
import PreviewSimulator from './PreviewSimulator';
import {chooseFile} from './chooseFile';
import {setFontScale} from './fontScale';
import './preview.css';

const SITE_KEY = 'simulatedSite';

// A reload restarts the app, while the locks keep their state.
const site = restoreSampleSite(sessionStorage.getItem(SITE_KEY));
window.addEventListener('pagehide', () =>
  sessionStorage.setItem(SITE_KEY, serializeSite(site)),
);

const adapters = {
  ...createBrowserAdapters({phone: site.phone, chooseFile}),
  deviceLink: createFakeDeviceLink(site),
};
const store = createAppStore(adapters);

// For the Chromium tests, the screenshot scenes and the browser console.
window.preview = {site, adapters, store, setFontScale};

createRoot(document.getElementById('phone')).render(<App store={store} />);
createRoot(document.getElementById('simulator')).render(
  <PreviewSimulator site={site} />,
);
