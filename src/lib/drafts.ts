import type {Services} from '@/services';

type Keeper = Pick<Services, 'preferences' | 'crypto' | 'clock'>;
type Drafts = Record<string, {savedAt: number; values: unknown}>;

interface DraftKey {
  businessId: string;
  staffId: string;
  /** Names the form, and the record if it edits one. */
  form: string;
}

// Yesterday's customer has left, and yesterday's dates and rates no longer hold.
const KEPT_FOR_MS = 12 * 60 * 60 * 1000;

const placeOf = (businessId: string) => `drafts.${businessId}`;
const nameOf = ({staffId, form}: DraftKey) => `${staffId}.${form}`;

let queue: Promise<unknown> = Promise.resolve();

/** A business's drafts share one sealed entry, so that they can all be erased. Its users take turns. */
function inTurn<Result>(job: () => Promise<Result>) {
  const result = queue.then(job);
  queue = result.catch(() => {});
  return result;
}

async function readAll({preferences, crypto, clock}: Keeper, businessId: string): Promise<Drafts> {
  const sealed = await preferences.getItem(placeOf(businessId));
  const drafts: Drafts = JSON.parse(sealed ? await crypto.unseal(sealed).catch(() => '{}') : '{}');
  return Object.fromEntries(Object.entries(drafts).filter(([, {savedAt}]) => clock.now() - savedAt < KEPT_FOR_MS));
}

const writeAll = async ({preferences, crypto}: Keeper, businessId: string, drafts: Partial<Drafts>) =>
  preferences.setItem(placeOf(businessId), await crypto.seal(JSON.stringify(drafts)));

/** Whether a draft that was kept under another form's name suits this form too. */
export type Suits = (form: string, values: unknown) => boolean;

/** A form with no draft of its own takes over the newest of that person's that suits it. */
export const readDraft = (keeper: Keeper, key: DraftKey, suits?: Suits) =>
  inTurn(async () => {
    const drafts = await readAll(keeper, key.businessId);
    const person = nameOf({...key, form: ''});
    const [other] = Object.entries(drafts)
      .filter(([name, {values}]) => name.startsWith(person) && suits?.(name.slice(person.length), values))
      .sort(([, a], [, b]) => b.savedAt - a.savedAt);
    if (nameOf(key) in drafts || !other) {
      return drafts[nameOf(key)]?.values;
    }
    const [name, draft] = other;
    await writeAll(keeper, key.businessId, {...drafts, [name]: undefined, [nameOf(key)]: draft});
    return draft.values;
  });

/** Null removes the draft. */
export const writeDraft = (keeper: Keeper, key: DraftKey, values: unknown) =>
  inTurn(async () => {
    const draft = values === null ? undefined : {savedAt: keeper.clock.now(), values};
    const drafts = {...(await readAll(keeper, key.businessId)), [nameOf(key)]: draft};
    await writeAll(keeper, key.businessId, drafts);
  });

export const eraseDrafts = ({preferences}: Keeper, businessId: string) =>
  inTurn(() => preferences.removeItem(placeOf(businessId)));
