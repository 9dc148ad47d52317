import {createCipheriv, createDecipheriv, createHmac, createSecretKey, randomBytes, type CipherKey} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const KEY_BYTES = 32;

let unusedRandom = Buffer.alloc(0);

/** Drawn many at a time, since a draw costs nearly as much as sealing a record. */
function nextNonce() {
  const random = unusedRandom.length > 0 ? unusedRandom : randomBytes(1000 * NONCE_BYTES);
  unusedRandom = random.subarray(NONCE_BYTES);
  return random.subarray(0, NONCE_BYTES);
}

/** `label` says where the bytes belong, so that sealed bytes moved to another place do not open. */
function seal(key: CipherKey, plain: Buffer, label: string) {
  const nonce = nextNonce();
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(label));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

function open(key: CipherKey, sealed: Buffer, label: string) {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {authTagLength: TAG_BYTES});
  decipher.setAAD(Buffer.from(label)).setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}

function dataKey(material: Buffer) {
  const cipherKey = createSecretKey(material.subarray(0, KEY_BYTES));
  const hashKey = createSecretKey(material.subarray(KEY_BYTES));
  return {
    seal: (plain: Buffer, label: string) => seal(cipherKey, plain, label),
    open: (sealed: Buffer, label: string) => open(cipherKey, sealed, label),
    /** Lets equal values be found without showing them. */
    hash: (value: string | Buffer) => createHmac('sha256', hashKey).update(value).digest(),
  };
}
/** The key of one business, or the server's own. */
export type DataKey = ReturnType<typeof dataKey>;

/** Data keys are stored wrapped by the first master key. The others only unwrap, while a rotation is under way. */
export function createKeyring(masterKeys: readonly Buffer[]) {
  const [current] = masterKeys;
  if (!current || masterKeys.some(key => key.length !== KEY_BYTES)) {
    throw new Error(`A master key must be ${KEY_BYTES} bytes long.`);
  }

  function materialOf(wrapped: Buffer, owner: string) {
    for (const key of masterKeys) {
      try {
        return open(key, wrapped, owner);
      } catch {
        continue;
      }
    }
    throw new Error('The master key is not the one that this database was encrypted with.');
  }

  return {
    create: (owner: string) => seal(current, randomBytes(2 * KEY_BYTES), owner),
    unwrap: (wrapped: Buffer, owner: string) => dataKey(materialOf(wrapped, owner)),
    rewrap: (wrapped: Buffer, owner: string) => seal(current, materialOf(wrapped, owner), owner),
  };
}
export type Keyring = ReturnType<typeof createKeyring>;
