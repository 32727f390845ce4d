import { AppError } from '../../../../common/errors';
import { getLatestAccountId } from '../../../support/credit';
import { dumpRows } from '../../../support/databaseRows';
import {
  exportKey,
  setUpRecoveryFixture,
} from '../../../support/recoveryFixture';

export const fixture = setUpRecoveryFixture();
/** Stands for the end of the process. Its code keeps it out of the reported errors. */
export const KILL_ERROR = new AppError('NO_CONNECTION', 'process killed');
export let owner;
export let accountId;
export let key;

export const getDatabase = () => fixture.server.context.database;

export const listPersonaIds = async phone =>
  (await phone.modules.personas.listPersonas()).map(({ id }) => id);

export const listAccountRows = async () =>
  (await dumpRows(getDatabase())).filter(row =>
    [accountId, owner.persona.id].some(id => row.includes(id)),
  );

export async function replaceKey({ modules: { recovery } }) {
  const newKey = await recovery.generateReplacementKey('Replace');
  await recovery.replaceKey(newKey);
  return newKey;
}

export async function expectErased({ device }) {
  expect(await device.databaseFile.exists()).toBe(false);
  expect(device.secrets.items.size).toBe(0);
}

/** Makes `method` fail for calls whose arguments contain `text`. */
export function failCalls(target, method, text = '') {
  const original = target[method];
  jest
    .spyOn(target, method)
    .mockImplementation((...parameters) =>
      parameters.join().includes(text)
        ? Promise.reject(KILL_ERROR)
        : original(...parameters),
    );
}

export async function restartAfterKill(phone) {
  await phone.close();
  jest.restoreAllMocks();
  await phone.restart();
}

beforeEach(async () => {
  owner = await fixture.createOwner();
  accountId = await getLatestAccountId(fixture.server);
  await owner.phone.modules.contacts.blockParty(
    owner.persona.id,
    '+12025550199',
  );
  key = await exportKey(owner.phone);
});
