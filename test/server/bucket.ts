import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {CreateBucketCommand, ListObjectsV2Command} from '@aws-sdk/client-s3';
import {folderBucket} from '../../dev/node/folderBucket';
import {s3Bucket, s3Client, s3Settings} from '../../server/bucket';

/** The real bucket when S3_ENDPOINT is set, and the folder stand-in otherwise. */
export async function openTestBucket() {
  if (!process.env.S3_ENDPOINT) {
    const root = await mkdtemp(join(tmpdir(), 'pledgewell-bucket-'));
    return {
      ...folderBucket(root),
      keysIn: async (folder: string) =>
        (await readdir(root, {recursive: true})).filter(key => key.startsWith(`${folder}/`)),
      close: () => rm(root, {recursive: true}),
    };
  }
  const settings = s3Settings.parse(process.env);
  const [client, bucket, Bucket] = [s3Client(settings), s3Bucket(settings), settings.S3_BUCKET];
  await bucket.check().catch(() => client.send(new CreateBucketCommand({Bucket})).catch(bucket.check));
  return {
    ...bucket,
    async keysIn(folder: string) {
      const {Contents = []} = await client.send(new ListObjectsV2Command({Bucket, Prefix: `${folder}/`}));
      return Contents.map(({Key}) => Key!);
    },
    close: async () => client.destroy(),
  };
}
