import {exists} from '@dr.pogodin/react-native-fs';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TextStorage} from '@/services';
import {DATABASE_FOLDER, makeDatabaseFolder} from './databaseFolder';

const PREFIX = 'app.pledgewell.';

/**
 * iOS keeps the keychain of a deleted app. Installed again, the app would carry on as the old device with its
 * counters back at zero, and print numbers that are already on tickets. No folder means no database to lose.
 */
async function forgetEarlierInstall(): Promise<void> {
  if (await exists(DATABASE_FOLDER)) {
    return;
  }
  const ours = (await getAllGenericPasswordServices()).filter(service => service.startsWith(PREFIX));
  await Promise.all(ours.map(service => resetGenericPassword({service})));
  await makeDatabaseFolder();
}

let forgetting: Promise<void> | undefined;

// A keychain service holds one value, so each secret has its own: renewing a token cannot disturb a key.
async function serviceOf(name: string): Promise<string> {
  forgetting ??= forgetEarlierInstall().catch(error => {
    forgetting = undefined;
    throw error;
  });
  await forgetting;
  return PREFIX + name;
}

export const secrets: TextStorage = {
  async getItem(name) {
    const entry = await getGenericPassword({service: await serviceOf(name)});
    return entry ? entry.password : null;
  },

  async setItem(name, value) {
    const stored = await setGenericPassword(name, value, {
      service: await serviceOf(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the secret.');
    }
  },

  async removeItem(name) {
    await resetGenericPassword({service: await serviceOf(name)});
  },
};
