import {fromByteArray, toByteArray} from 'base64-js';
import type {Cryptography} from '@/services';

const IV_BYTES = 12;
const utf8 = (text: string) => new TextEncoder().encode(text);
const hex = (bytes: Uint8Array) => Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
const randomBytes = (count: number) => crypto.getRandomValues(new Uint8Array(count));

export function browserCrypto(storageKey: string): Cryptography {
  const storedKey = localStorage.getItem(storageKey) ?? fromByteArray(randomBytes(32));
  localStorage.setItem(storageKey, storedKey);
  const sealKey = crypto.subtle.importKey('raw', toByteArray(storedKey).slice(), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);

  return {
    uuid: () => crypto.randomUUID(),
    randomHex: byteCount => hex(randomBytes(byteCount)),
    async stretch(secret, salt, iterations) {
      const key = await crypto.subtle.importKey('raw', utf8(secret), 'PBKDF2', false, ['deriveBits']);
      const method = {name: 'PBKDF2', hash: 'SHA-256', salt: utf8(salt), iterations};
      return hex(new Uint8Array(await crypto.subtle.deriveBits(method, key, 256)));
    },
    digest: async bytes => hex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()))),
    async seal(text) {
      const iv = randomBytes(IV_BYTES);
      const sealed = await crypto.subtle.encrypt({name: 'AES-GCM', iv}, await sealKey, utf8(text));
      return fromByteArray(new Uint8Array([...iv, ...new Uint8Array(sealed)]));
    },
    async unseal(sealed) {
      const bytes = toByteArray(sealed);
      const method = {name: 'AES-GCM', iv: bytes.slice(0, IV_BYTES)};
      return new TextDecoder().decode(await crypto.subtle.decrypt(method, await sealKey, bytes.slice(IV_BYTES)));
    },
  };
}
