import {storageName} from '../../../dev/browser/storage';
import {openDevice, servicesFor, signIn} from '../../../dev/node';
import type {DevProcess} from './devProcess';
import type {SeededShop, World} from './world';

/** Signs in from Node, and gives that keychain as the entry that a page keeps it in. */
export async function keychainOf(dev: DevProcess, world: World, shop: SeededShop, pairedTo?: string) {
  const twin = await openDevice(servicesFor(world));
  if (pairedTo) {
    await twin.account.pair((await shop.device.shop.server.createPairing(pairedTo)).qrText);
  } else {
    await signIn(twin, world, shop.email);
  }
  const name = `${storageName((await dev.state()).dataId, 'test')}.secrets.session`;
  const value = (await twin.services.secrets.getItem('session'))!;
  await twin.close();
  return {name, value};
}
