import {eraseDrafts, readDraft, writeDraft} from '@/lib/drafts';
import {nodeServices} from '../../dev/node';

function phone() {
  const stored = new Map<string, string>();
  const time = {now: 0};
  const {crypto, clock} = nodeServices();
  const preferences = {
    getItem: async (name: string) => stored.get(name) ?? null,
    setItem: async (name: string, value: string) => {
      stored.set(name, value);
    },
    removeItem: async (name: string) => {
      stored.delete(name);
    },
  };
  return {stored, time, keeper: {crypto, preferences, clock: {...clock, now: () => time.now}}};
}

const key = {businessId: 'shop', staffId: 'arun', form: 'customer'};

test('a draft is sealed, and only its writer gets it back', async () => {
  const {stored, keeper} = phone();
  await Promise.all([writeDraft(keeper, key, {name: 'Ravi Menon'}), writeDraft(keeper, {...key, form: 'loan'}, {})]);
  expect([...stored].join()).not.toContain('Ravi Menon');
  expect(await readDraft(keeper, key)).toEqual({name: 'Ravi Menon'});
  expect(await readDraft(keeper, {...key, staffId: 'meena'})).toBeUndefined();
});

test('a draft is gone the next day, and all go with their business', async () => {
  const {stored, time, keeper} = phone();
  await writeDraft(keeper, key, {name: 'Ravi Menon'});
  time.now += 13 * 3_600_000;
  expect(await readDraft(keeper, key)).toBeUndefined();
  await eraseDrafts(keeper, 'shop');
  expect(stored.size).toBe(0);
});
