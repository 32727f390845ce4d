import { randomBytes, randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { MAX_ATTACHMENT_BYTES } from '../../../common/limits';
import { uploadEndpoints } from '../../../common/wire/media';
import {
  findFreePort,
  formatLoopbackUrl,
  LOOPBACK_HOST,
} from '../../../dev/rig/ports';
import { startResources } from '../../../dev/rig/resources';
import { createS3Store } from '../../../server/src/services/blobs/s3Store';
import { createApiAccount, sendRequest } from '../../support/apiAccount';
import { startProgram } from '../../support/calls/peerProgram';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const BUCKET = 'selvary';
const ACCESS_KEY = 'selvary';
const SECRET_KEY = randomUUID();
const IDENTITY = {
  name: 'server',
  credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
  actions: ['Admin'],
};

let resources, client, servers, store;

async function startSeaweedFs(s3Port) {
  const portFlags = [
    `-s3.port=${s3Port}`,
    `-s3.port.grpc=${await findFreePort()}`,
  ];
  for (const service of ['master', 'volume', 'filer']) {
    portFlags.push(
      `-${service}.port=${await findFreePort()}`,
      `-${service}.port.grpc=${await findFreePort()}`,
    );
  }
  return startProgram(
    `weed -logtostderr server -dir=. -ip=${LOOPBACK_HOST} -ip.bind=${LOOPBACK_HOST}
      -master.telemetry=false -master.raftHashicorp -master.electionTimeout=1s
      -master.volumeSizeLimitMB=100 -volume.max=30 -filer.localSocket=filer.sock
      -s3 -s3.config=s3.json -s3.localSocket=s3.sock -s3.port.iceberg=0 ${portFlags.join(' ')}`,
    {
      files: { 's3.json': JSON.stringify({ identities: [IDENTITY] }) },
      readyText: 'Start Seaweed S3 API Server',
    },
  );
}

beforeAll(async () => {
  const s3Port = await findFreePort();
  const env = {
    BLOB_DIRECTORY: '',
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: formatLoopbackUrl(s3Port),
    S3_ACCESS_KEY_ID: ACCESS_KEY,
    S3_SECRET_ACCESS_KEY: SECRET_KEY,
  };
  client = new S3({
    endpoint: env.S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY },
  });
  resources = await startResources(async track => {
    track(await startSeaweedFs(s3Port));
    await waitUntil(() => client.createBucket({ Bucket: BUCKET }));
    const first = track(await startTestServer({ env }));
    const { databaseUrl } = first;
    servers = [first, track(await startTestServer({ env, databaseUrl }))];
    return {};
  });
  store = createS3Store(servers[0].context.config);
});
afterAll(() => resources.close());

test.each([0, 1, MAX_ATTACHMENT_BYTES])(
  'an object of %d bytes is read back unchanged',
  async length => {
    const id = randomUUID();
    const bytes = randomBytes(length);

    await store.put(id, bytes);

    expect(bytes.equals(await store.get(id))).toBe(true);
  },
);

test('a missing object reads as null', async () => {
  expect(await store.get(randomUUID())).toBeNull();
});

test('deleting a missing object succeeds', async () => {
  await expect(store.delete(randomUUID())).resolves.toBeUndefined();
});

test('a wrong secret key is an error, not a missing object', async () => {
  const { config } = servers[0].context;
  const wrongStore = createS3Store({
    ...config,
    S3_SECRET_ACCESS_KEY: 'wrong',
  });

  await expect(wrongStore.get(randomUUID())).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});

test('one server serves what was uploaded through another', async () => {
  const account = await createApiAccount(servers[0]);
  const personaId = await account.createPersona();
  const params = { personaId, uploadId: randomUUID(), partIndex: 0 };
  const body = new Uint8Array(randomBytes(1000));

  await account.request(uploadEndpoints.start, {
    params,
    body: { sizeBytes: body.length },
  });
  await account.request(uploadEndpoints.putPart, { params, body });

  const download = account.buildRequest(uploadEndpoints.getPart, { params });
  expect(await sendRequest(servers[1].url, download)).toEqual(body);
});

test('the collector removes the object of a deleted blob', async () => {
  const { blobs, jobs } = servers[0].context;
  const id = await blobs.put(Uint8Array.of(1));
  await client.headObject({ Bucket: BUCKET, Key: id });

  await blobs.delete(id);
  await jobs.runNow('collectBlobs');

  await waitUntil(async () => expect(await store.get(id)).toBeNull());
});
