import {createCipheriv, createDecipheriv, createHash, pbkdf2, randomBytes, randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import type {Cryptography} from '@/services';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function nodeCrypto(): Cryptography {
  const key = randomBytes(32);
  return {
    uuid: () => randomUUID(),
    randomHex: byteCount => randomBytes(byteCount).toString('hex'),
    stretch: async (secret, salt, rounds) =>
      (await promisify(pbkdf2)(secret, salt, rounds, 32, 'sha256')).toString('hex'),
    digest: async bytes => createHash('sha256').update(bytes).digest('hex'),
    async seal(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
    },
    async unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    },
  };
}
