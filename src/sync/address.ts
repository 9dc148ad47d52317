// The server's address as it is typed, and as a pairing QR carries it.
import type {Network} from '@/services';
import {ServerError} from './serverError';

const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;
const PAIRING = /^pledgewell:pair:([^:]+):(.+)$/;

export function checkedAddress(network: Network, typed: string) {
  const [, scheme = 'https', host, path] = ADDRESS.exec(typed.trim()) ?? [];
  const address = `${scheme}://${host}`.toLowerCase() + path;
  if (!host || !network.allows(address)) {
    throw new ServerError('addressRefused');
  }
  return address;
}

export const pairingText = (code: string, address: string) => `pledgewell:pair:${code}:${address}`;

export function readPairing(codeOrQrText: string) {
  const text = codeOrQrText.trim();
  const [, code = text, address = null] = PAIRING.exec(text) ?? [];
  return {code, address};
}
