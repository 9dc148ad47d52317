import {deviceList, pairingReply} from '@core/protocol';
import {pairingText} from './address';
import {bodyOf, expectDone, type Send} from './http';
import type {ShopServer} from './types';

export function shopServer(send: Send, address: string, erase: () => Promise<void>): ShopServer {
  return {
    devices: async () => bodyOf(deviceList, await send({url: '/devices'})).devices,
    async createPairing(branchId) {
      const pairing = bodyOf(pairingReply, await send({method: 'POST', url: '/devices/pairings', data: {branchId}}));
      return {...pairing, qrText: pairingText(pairing.code, address)};
    },
    async revoke(deviceId) {
      expectDone(await send({method: 'DELETE', url: `/devices/${encodeURIComponent(deviceId)}`}));
    },
    async confirmOwner(email, code) {
      expectDone(await send({method: 'POST', url: '/auth/confirm', data: {email, code}}));
    },
    async deleteBusiness(email, code) {
      expectDone(await send({method: 'DELETE', url: '/business', data: {email, code}}));
      await erase();
    },
  };
}
