import { parseDialledNumber } from '../../../common/dialling';
import { describeWithTestData } from '../../support/testData';

describeWithTestData('numbers.tsv', readDataFile => {
  // Inputs hold significant outer whitespace, so nothing is trimmed.
  const rows = readDataFile('numbers.tsv')
    .toString('utf8')
    .split('\n')
    .slice(1)
    .filter(line => line !== '')
    .map(line => line.split('\t'));

  test.each(rows)('reads %j in %s as %s (%s)', (input, country, expected) => {
    const dialled = parseDialledNumber(input, country);

    expect(dialled.kind === 'number' ? dialled.e164 : dialled.kind).toBe(
      expected,
    );
  });
});
