import { pino } from 'pino';
import { openDatabase } from '../../../../server/src/services/database';
import { startBuiltDeployment } from '../../../support/builtDeployment';
import {
  OUTSIDE_NUMBER,
  waitForState,
} from '../../../support/calls/callFixture';
import { createCallPhone } from '../../../support/calls/callPhone';
import { createCorrespondent } from '../../../support/correspondent';
import { createMailPersona } from '../../../support/mailbox/mailPersona';
import { startTestPhone } from '../../../support/testPhone';

export const OUTSIDE_MOBILE = { e164: OUTSIDE_NUMBER };
export const MAIL_FIELDS = {
  to: 'buyer@outside.test',
  subject: 'Bike',
  html: '<p>Still for sale</p>',
};

let pool;
export let database, deployment;
const phones = [];

beforeAll(async () => {
  deployment = await startBuiltDeployment();
  deployment.outside.calls.setBehaviour('answer');
  ({ database, pool } = openDatabase(
    { DATABASE_URL: deployment.databaseUrl, DATABASE_POOL_SIZE: 1 },
    pino({ enabled: false }),
  ));
});
afterEach(() => Promise.all(phones.splice(0).map(phone => phone.close())));
afterAll(async () => {
  await pool.end();
  await deployment.close();
});

function closeAfterTest(phone) {
  phones.push(phone);
  return phone;
}

const startPhone = async () =>
  closeAfterTest(await startTestPhone(deployment.url));
export const startCorrespondent = async () =>
  createCorrespondent(await startPhone());
export const startMailPersona = async () =>
  createMailPersona(deployment, await startPhone());
export const startCallPhone = async () =>
  closeAfterTest(await createCallPhone(deployment));
export const listRelayedMails = ({ address }) =>
  deployment.outside.mail.relayedMails.filter(({ from }) => from === address);

export async function startOutsideCall() {
  const phone = await startCallPhone();
  const call = await phone.callNumber(OUTSIDE_NUMBER);
  await waitForState(phone, call.callId, 'active');
  return { ...call, phone };
}

export const runSql = statement => pool.query(statement);
