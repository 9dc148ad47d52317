import {movableClock} from '../host/clock';
import type {PrintShop} from '../host/printShop';
import {standInServer} from '../standIns';
import {openDemoShop} from '.';

/** The demo shop on an owner's device in Node, with its numbers confirmed and no server left running. */
export async function demoDevice(photograph: PrintShop['photograph']) {
  const clock = movableClock();
  let code = '';
  const api = await standInServer({now: clock.now, showCode: sent => (code = sent.code)});
  try {
    const url = await api.listen({host: '127.0.0.1', port: 0});
    return (await openDemoShop({server: {url, codeFor: () => code}, clock, photograph})).device;
  } finally {
    await api.close();
  }
}
