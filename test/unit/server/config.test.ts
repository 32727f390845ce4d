import { loadConfig } from '../../../server/src/config';

const environment = {
  DATABASE_URL: 'postgres://localhost/selvary',
  PUBLIC_URL: 'https://selvary.example',
  MAIL_DOMAIN: 'selvary.example',
  SERVER_KEY: Buffer.alloc(32, 1).toString('base64'),
  BLOB_DIRECTORY: '/var/lib/selvary',
};

test('each missing setting gets one line', () => {
  expect(() => loadConfig({})).toThrow(
    new Error(
      [
        'DATABASE_URL: required',
        'PUBLIC_URL: required',
        'MAIL_DOMAIN: required',
        'SERVER_KEY: required',
        'BLOB_DIRECTORY: set exactly one of BLOB_DIRECTORY and S3_BUCKET',
      ].join('\n'),
    ),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@localhost/selvary'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'selvary.example'],
  ['MAIL_DOMAIN', 'mail@selvary.example'],
  ['SERVER_KEY', 'c2hvcnQ='],
  ['TRUST_PROXY', 'true'],
  ['ROLES', 'web,worker'],
])('an invalid %s gets one line that omits its value', (name, value) => {
  const loadInvalidConfig = () => loadConfig({ ...environment, [name]: value });

  expect(loadInvalidConfig).toThrow(new RegExp(`^${name}: .+$`));
  expect(loadInvalidConfig).not.toThrow(value);
});

test('spacing, case and blank values are normalised', () => {
  const config = loadConfig({
    ...environment,
    PORT: '',
    PUBLIC_URL: 'https://selvary.example/',
    MAIL_DOMAIN: ' Selvary.Example ',
    ROLES: 'API, jobs,',
  });

  expect(config).toMatchObject({
    PORT: 8080,
    PUBLIC_URL: 'https://selvary.example',
    MAIL_DOMAIN: 'selvary.example',
    ROLES: ['api', 'jobs'],
  });
});

test('a bucket needs an endpoint', () => {
  expect(() =>
    loadConfig({ ...environment, BLOB_DIRECTORY: '', S3_BUCKET: 'blobs' }),
  ).toThrow('S3_ENDPOINT: required when S3_BUCKET is set');
});
