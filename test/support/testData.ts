import { readFileSync } from 'node:fs';
import path from 'node:path';

const dataDirectory = process.env.TEST_DATA_DIR;

/**
 * Defines a suite over the public test files, which are not part of the
 * repository. Without TEST_DATA_DIR, Jest lists the suite as not run. With it,
 * a missing file fails the suite.
 */
export function describeWithTestData(
  name: string,
  defineTests: (readDataFile: (relativePath: string) => Buffer) => void,
): void {
  if (!dataDirectory) {
    test.todo(`${name}: set TEST_DATA_DIR to run`);
    return;
  }
  describe(name, () => {
    defineTests(relativePath =>
      readFileSync(path.join(dataDirectory, relativePath)),
    );
  });
}
