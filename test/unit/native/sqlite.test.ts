import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { sqlCipherDatabaseFile } from '../../../src/services/native/sqlite';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));

const KEY = new Uint8Array(32).fill(0x0a);
const database = { execute: jest.fn(), close: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  isSQLCipher.mockReturnValue(true);
  open.mockReturnValue(database);
});

test('creates no file in a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(sqlCipherDatabaseFile.open(KEY)).rejects.toThrow('SQLCipher');
  expect(open).not.toHaveBeenCalled();
});

test('passes the key in raw key syntax', async () => {
  await sqlCipherDatabaseFile.open(KEY);

  expect(open.mock.calls[0][0].encryptionKey).toBe(`x'${'0a'.repeat(32)}'`);
});

test('closes the database and rejects if the first read fails', async () => {
  database.execute.mockRejectedValue(new Error('file is not a database'));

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
