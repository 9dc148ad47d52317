import {Buffer, createCipheriv, createDecipheriv, createHash, pbkdf2, randomBytes} from 'react-native-quick-crypto';
import uuid from 'react-native-uuid';
import {inTurn} from '@core/inTurn';
import type {Cryptography} from '@/services';
import {secrets} from './secrets';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const SEALING_KEY = 'sealingKey';

const randomHex = (byteCount: number) => randomBytes(byteCount).toString('hex');

/** Makes a 256-bit key, and gives it in hex once the keychain holds it. */
export async function storeNewKey(name: string): Promise<string> {
  const key = randomHex(KEY_BYTES);
  await secrets.setItem(name, key);
  return key;
}

const takeTurn = inTurn();
let knownSealingKey: string | undefined;

const sealingKey = () =>
  takeTurn(async () => {
    knownSealingKey ??= (await secrets.getItem(SEALING_KEY)) ?? (await storeNewKey(SEALING_KEY));
    return Buffer.from(knownSealingKey, 'hex');
  });

export const cryptography: Cryptography = {
  // Left to itself, the library draws on Math.random.
  uuid: () => uuid.v4({random: Array.from(randomBytes(16))}),
  randomHex,

  stretch: (secret, salt, rounds) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, rounds, KEY_BYTES, 'sha256', (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      );
    }),

  digest: async bytes => createHash('sha256').update(Buffer.from(bytes)).digest('hex'),

  async seal(text) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, await sealingKey(), nonce);
    const body = Buffer.concat([cipher.update(Buffer.from(text)), cipher.final()]);
    return [nonce, cipher.getAuthTag(), body].map(part => part.toString('base64')).join('.');
  },

  async unseal(sealed) {
    const [nonce, tag, body] = sealed.split('.').map(part => Buffer.from(part, 'base64'));
    if (!nonce || !tag || !body) {
      throw new Error('The sealed text is incomplete.');
    }
    const decipher = createDecipheriv(CIPHER, await sealingKey(), nonce);
    decipher.setAuthTag(tag);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  },
};
