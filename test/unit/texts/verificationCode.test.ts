import { findVerificationCode } from '../../../src/screens/texts/findVerificationCode';

test.each([
  ['Your code is 482913.', '482913'],
  ['G-482913 is your verification code', '482913'],
  ['Your code: 482-913. Do not share it.', '482913'],
  ['Votre code de vérification : 482 913', '482913'],
  ['Use passcode 7KQ2ZD to sign in', '7KQ2ZD'],
  ['Code for your payment of £1250.00 with card ending 4242: 0071', '0071'],
  ['Code 4829. Not you? Call 020 7946 0018', '4829'],
  ['Text me the code on 202-555-0143', null],
  ['My zip code is 80202', null],
  ['Verify at https://bank.test/48291', null],
  ['I can offer 1200 for the bike', null],
])('finds in %j the code %j', (text, expected) => {
  expect(findVerificationCode(text)).toBe(expected);
});
