import { findForbiddenSources } from '../../../scripts/bundleSources';

test.each(['dev/main.ts', 'server/src/main.ts', 'test/support/testData.ts'])(
  'reports %s in a bundle',
  source => {
    expect(findForbiddenSources([`/app/${source}`], '/app')).toEqual([source]);
  },
);

test('ignores directories of the same name above and below the top level', () => {
  const sources = [
    '/dev/app/src/services/device/index.ts',
    '/dev/app/node_modules/library/server/index.js',
  ];

  expect(findForbiddenSources(sources, '/dev/app')).toEqual([]);
});
