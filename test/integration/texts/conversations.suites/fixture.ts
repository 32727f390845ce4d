import sharp from 'sharp';
import { setUpTextPhone } from '../../../support/textPhoneFixture';

export const LONG_TEXT = ['first ', 'second ', 'third ']
  .map(word => word.repeat(30).slice(0, 153))
  .join('');

export let backend, carrier, proxy, phone, persona, photoBytes;
export const {
  deliverMms,
  deliverText,
  listCarrierMessages,
  listMessages,
  sendMessage,
  switchPersona,
  waitForMessages,
} = setUpTextPhone(
  state => ({ backend, carrier, proxy, phone, persona } = state),
);

beforeAll(async () => {
  photoBytes = await sharp({
    create: { width: 40, height: 30, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
});
