import {
  DeleteObjectsCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import {z} from 'zod';

/** Where photos are kept, already encrypted. A key is `folder/name`, with one folder for each business. */
export interface Bucket {
  /** Does nothing if the key is taken. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  removeFolder(folder: string): Promise<void>;
}

export const s3Settings = z.object({
  S3_ENDPOINT: z.url({protocol: /^https?$/, error: 'the address of the S3 service, such as https://s3.example.com'}),
  S3_BUCKET: z.string('the name of a private bucket').min(1),
  S3_ACCESS_KEY_ID: z.string('the access key of the bucket').min(1),
  S3_SECRET_ACCESS_KEY: z.string('the secret of that access key').min(1),
  S3_REGION: z.string().default('us-east-1'),
});
type S3Settings = z.output<typeof s3Settings>;

/** Everything is stated, so the SDK never looks for settings in files or asks a cloud's metadata service. */
export const s3Client = (settings: S3Settings) =>
  new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY},
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many S3-compatible services lack the optional checksums, and decryption detects damage anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {connectionTimeout: 5000, socketTimeout: 30_000},
  });

export function s3Bucket(settings: S3Settings): Bucket & {check(): Promise<unknown>} {
  const client = s3Client(settings);
  const inBucket = {Bucket: settings.S3_BUCKET};
  return {
    check: () => client.send(new HeadBucketCommand(inBucket)),
    async put(key, bytes) {
      try {
        await client.send(new PutObjectCommand({...inBucket, Key: key, Body: bytes, IfNoneMatch: '*'}));
      } catch (error) {
        if (!(error instanceof S3ServiceException && error.name === 'PreconditionFailed')) {
          throw error;
        }
      }
    },
    async get(key) {
      try {
        const {Body} = await client.send(new GetObjectCommand({...inBucket, Key: key}));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },
    async removeFolder(folder) {
      for await (const {Contents = []} of paginateListObjectsV2({client}, {...inBucket, Prefix: `${folder}/`})) {
        if (Contents.length > 0) {
          const Delete = {Objects: Contents.map(({Key}) => ({Key})), Quiet: true};
          const {Errors = []} = await client.send(new DeleteObjectsCommand({...inBucket, Delete}));
          if (Errors.length > 0) {
            throw new Error(`The bucket kept ${Errors.length} objects.`);
          }
        }
      }
    },
  };
}
