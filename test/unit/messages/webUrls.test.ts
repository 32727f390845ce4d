import { splitAtUrls } from '../../../src/services/html/webUrls';

test.each([
  ['Confirm at https://example.com/v?t=1.', ['https://example.com/v?t=1']],
  ['(see HTTP://example.com/a)', ['HTTP://example.com/a']],
  ['https://example.com/Bike_(film), ok', ['https://example.com/Bike_(film)']],
  [
    '“https://a.example” or\nhttps://b.example',
    ['https://a.example', 'https://b.example'],
  ],
  ['tel:911, intent://scan and https://', []],
])('finds the URLs of %j', (text, expected) => {
  const urls = splitAtUrls(text).filter(({ isUrl }) => isUrl);

  expect(urls.map(({ value }) => value)).toEqual(expected);
});
