import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import { createClient } from '../../../src/app/createClient';
import {
  navigationRef,
  openPersonaScreen,
} from '../../../src/navigation/navigationRef';
import { loadDemoAccount } from '../../demo/loadDemoAccount';
import { createBrowserDevice } from '../../standIns/browser/createBrowserDevice';
import { erasePhoneStorage } from '../../standIns/browser/phoneStorage';
import { browserViews } from '../../standIns/browser/views';
import { loadFonts } from '../loadFonts';
import { PHONE_OVERLAYS } from '../overlays';
import { outsideApi } from '../sections/outsideApi';
import { PHONE_READY_EVENT } from '../types';
import type { StagePhone } from '../types';
import { acquirePhoneLock } from './phoneLock';
import { SystemBars } from './systemBars/SystemBars';

// Declared here, so that Node programs can import StagePhone without React Native's globals.
declare module '../types' {
  interface StagePhone {
    navigationRef: typeof navigationRef;
    openPersonaScreen: typeof openPersonaScreen;
  }
}

const query = new URLSearchParams(window.location.search);
const name = query.get('device') ?? 'A';
const root = createRoot(document.getElementById('root')!);

await acquirePhoneLock(name, () =>
  root.render(
    <p className="phone-notice">
      Phone {name} is open in another tab. Close that tab to use it here.
    </p>,
  ),
);

const [device] = await Promise.all([createBrowserDevice(name), loadFonts()]);
const client = createClient({ serverUrl: window.location.origin }, device);
const phone: StagePhone = {
  name,
  client,
  device,
  navigationRef,
  openPersonaScreen,
  loadDemoAccount: () => loadDemoAccount(client, outsideApi),
  async reset() {
    root.unmount();
    await client.close();
    await device.databaseFile.unmount();
    await erasePhoneStorage(name);
    window.location.reload();
  },
};

root.render(
  <>
    <App client={client} views={browserViews} />
    {PHONE_OVERLAYS.map((Overlay, index) => (
      <Overlay key={index} phone={phone} />
    ))}
    {query.has('systemBars') && <SystemBars phone={phone} />}
  </>,
);
await client.load();

window.selvary = phone;
window.parent.dispatchEvent(
  new CustomEvent(PHONE_READY_EVENT, { detail: phone }),
);
