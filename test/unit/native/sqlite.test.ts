import { open } from '@op-engineering/op-sqlite';
import { sqlCipherDatabaseFile } from '../../../src/services/native/sqlite';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(),
}));

const KEY = new Uint8Array(32).fill(0x0a);
const CIPHER_VERSION_RESULT = {
  rows: [{ cipher_version: '4.21.0 community' }],
};
const database = { execute: jest.fn(), close: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  database.execute.mockResolvedValue(CIPHER_VERSION_RESULT);
  open.mockReturnValue(database);
});

test('closes the database and rejects if the engine is plain SQLite', async () => {
  database.execute.mockResolvedValue({ rows: [] });

  await expect(sqlCipherDatabaseFile.open(KEY)).rejects.toThrow('SQLCipher');
  expect(database.close).toHaveBeenCalled();
});

test('passes the key in raw key syntax', async () => {
  await sqlCipherDatabaseFile.open(KEY);

  expect(open.mock.calls[0][0].encryptionKey).toBe(`x'${'0a'.repeat(32)}'`);
});

test('closes the database and rejects if the first read fails', async () => {
  database.execute
    .mockResolvedValueOnce(CIPHER_VERSION_RESULT)
    .mockRejectedValue(new Error('file is not a database'));

  await expect(sqlCipherDatabaseFile.open(KEY)).rejects.toThrow(
    'not a database',
  );
  expect(database.close).toHaveBeenCalled();
});

test('returns blobs as Uint8Array', async () => {
  const connection = await sqlCipherDatabaseFile.open(KEY);
  const blob = Uint8Array.of(1, 2, 3);
  database.execute.mockResolvedValue({ rows: [{ blob: blob.buffer, id: 7 }] });

  const { rows } = await connection.execute('select * from item', []);

  expect(rows).toStrictEqual([{ blob, id: 7 }]);
});
