// The browser's entry point: one pretend phone, named by `?device=`.
import {createRoot} from 'react-dom/client';
import {browserDatabases} from './databases';
import {devProcess} from './devProcess';
import {createHandset} from './handset';
import {eraseOtherData, eraseTexts, storageName} from './storage';

const root = createRoot(document.getElementById('root') ?? document.body);
const say = (words: string) => root.render(<p className="boot">{words}</p>);

/** A phone's files can be open in one tab at a time. The lock lasts as long as the page. */
async function claimPhone(storage: string) {
  const notice = setTimeout(() => say('This phone is open in another tab. Close that one to go on here.'), 1500);
  await new Promise(claimed => navigator.locks.request(storage, lock => new Promise(() => claimed(lock))));
  clearTimeout(notice);
}

async function start() {
  // A phone has its fonts and its SQLite from the start. Here they load side by side with the app's code.
  const loading = Promise.all([
    import('../../App'),
    import('./services'),
    Promise.allSettled([...document.fonts].map(font => font.load())),
  ]);
  const address = new URL(location.href);
  const name = address.searchParams.get('device')?.replace(/[^\w-]/g, '') || 'demo-1';
  const {dataId, clockLead} = await devProcess.state();
  const storage = storageName(dataId, name);
  await Promise.all([claimPhone(storage), eraseOtherData(dataId)]);

  const databases = browserDatabases(storage);
  if (address.searchParams.has('erase')) {
    eraseTexts(storage);
    await databases.removeAll();
    address.searchParams.delete('erase');
    history.replaceState(null, '', address);
  }

  const [{App}, {browserServices}] = await loading;
  const handset = createHandset(`${storage}.handset`, clockLead);
  const services = browserServices({name, storage, handset, databases});
  window.handset = handset;
  window.frameElement?.dispatchEvent(new Event('handset'));

  // Only once, so that signing out can be tried too.
  if (name.startsWith('demo') && !localStorage.getItem(`${storage}.hadDemo`)) {
    say('Setting up the demo shop…');
    const {signInToDemo} = await import('./demoSignIn');
    await signInToDemo(services);
    localStorage.setItem(`${storage}.hadDemo`, 'yes');
  }

  root.render(<App services={services} />);
}

start().catch((error: Error) => {
  say(`The phone could not start: ${error.message}`);
  throw error;
});
