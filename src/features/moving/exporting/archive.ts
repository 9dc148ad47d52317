// The whole business as a zip archive, written as it is read so that it never sits in memory.
import {strToU8} from 'fflate';
import {sql} from 'kysely';
import type {Day} from '@core/dates';
import type {Change} from '@core/records';
import {zipped, type ArchiveFile} from '@/lib/zip';
import type {Files} from '@/services';
import {perform, Refusal, type Shift} from '@/session';
import {shopDirectory, toChange, type Db} from '@/store';
import {workbooks} from './workbooks';

const VERSIONS_AT_ONCE = 500;

export interface ExportProgress {
  stage: 'workbook' | 'records' | 'photos';
  /** From 0 to 1, within the stage. */
  done: number;
}

export interface ExportInput {
  files: Pick<Files, 'save'>;
  today: Day;
  onProgress?(progress: ExportProgress): void;
}

const withoutPin = ({fields: {pinHash: _hash, pinSalt: _salt, ...fields}, ...version}: Change): Change => ({
  ...version,
  fields,
});

const numbered = (stem: string, part: number, extension: string) => `${stem}${part > 1 ? `-${part}` : ''}.${extension}`;

const photoKeysOf = ({fields}: Change) =>
  [fields.photoKey, fields.logoKey, fields.idPhotoKeys].flat().filter(key => typeof key === 'string');

/** One JSON list, with a version on each line. */
async function* asJson(db: Db, table: 'records' | 'history', onPage?: (versions: Change[]) => void) {
  const ordered = db.selectFrom(table).selectAll().orderBy('id').orderBy('actionId').limit(VERSIONS_AT_ONCE);
  let page = await ordered.execute();
  yield strToU8('[\n');
  for (let last = page.at(-1); last; last = page.at(-1)) {
    const versions = page.map(toChange).map(withoutPin);
    onPage?.(versions);
    page = await ordered.where(sql<boolean>`(id, actionId) > (${last.id}, ${last.actionId})`).execute();
    yield strToU8(versions.map(version => JSON.stringify(version)).join(',\n') + (page.length > 0 ? ',\n' : '\n'));
  }
  yield strToU8(']\n');
}

/** It is logged before anything is read, so that no copy leaves unrecorded. */
export async function exportBusiness(shift: Shift, actionId: string, {files, today, onProgress}: ExportInput) {
  const {
    store: {db},
    photos,
    sync,
    clock,
    identity,
  } = shift.shop;
  if (identity.kind !== 'owner') {
    throw new Refusal('session.needsOwnerDevice');
  }
  const stem = `Pledgewell-${today}`;
  await perform(shift, actionId, work =>
    work.put('incident', {kind: 'export', branchId: work.branch.id, date: work.today, detail: `${stem}.zip`}),
  );
  const outcome = {place: '', names: [] as string[], records: 0, photos: 0, missingPhotos: 0};

  async function* photoFiles(keys: string[]): AsyncGenerator<ArchiveFile> {
    const onPhone = new Set((await db.selectFrom('photos').select('key').execute()).map(({key}) => key));
    const missing: string[] = [];
    for (const [place, key] of keys.entries()) {
      onProgress?.({stage: 'photos', done: place / keys.length});
      // On a dead line, each download would wait out its own timeout.
      const photo = onPhone.has(key) || sync.status().connection === 'online' ? await photos.load(key) : 'missing';
      if (typeof photo === 'string') {
        missing.push(key);
      } else {
        yield {name: `photos/${key}.${/png|webp/.exec(photo.mimeType)?.[0] ?? 'jpg'}`, chunks: [photo.bytes]};
      }
    }
    outcome.photos = keys.length - missing.length;
    outcome.missingPhotos = missing.length;
    if (missing.length > 0) {
      yield {name: 'missing-photos.txt', chunks: [strToU8(missing.join('\n'))], compress: true};
    }
  }

  async function* contents(): AsyncGenerator<ArchiveFile> {
    let part = 1;
    for await (const bytes of workbooks({...(await shopDirectory(db)), db, today}, done =>
      onProgress?.({stage: 'workbook', done}),
    )) {
      yield {name: numbered('books', part++, 'xlsx'), chunks: [bytes]};
    }
    const {total} = await db
      .selectFrom('records')
      .select(db.fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    const photoKeys = new Set<string>();
    const records = asJson(db, 'records', versions => {
      versions
        .filter(({deleted}) => !deleted)
        .flatMap(photoKeysOf)
        .forEach(key => photoKeys.add(key));
      outcome.records += versions.length;
      onProgress?.({stage: 'records', done: outcome.records / total});
    });
    yield {name: 'records.json', chunks: records, compress: true};
    yield {name: 'earlier-versions.json', chunks: asJson(db, 'history'), compress: true};
    yield* photoFiles([...photoKeys]);
  }

  for await (const archive of zipped(contents(), clock.now())) {
    const name = numbered(stem, outcome.names.length + 1, 'zip');
    outcome.place = await files.save(name, 'application/zip', archive);
    outcome.names.push(name);
  }
  return outcome;
}

export type ExportOutcome = Awaited<ReturnType<typeof exportBusiness>>;
