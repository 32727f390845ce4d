import { existsSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';

const PACKAGE_DIRECTORIES = ['server/node_modules', 'node_modules'].map(path =>
  join(__dirname, '../..', path),
);

/** A path in the server build that Jest's global set-up made, outside the checkout. */
export const getServerBuildPath = (name = ''): string =>
  join(process.env.TEST_RUN_DIRECTORY!, 'server', name);

/** Stands in for `npm install`: only the packages that the build declares resolve from it. */
export function linkDependencies(buildDirectory: string) {
  const manifest = JSON.parse(
    readFileSync(join(buildDirectory, 'package.json'), 'utf8'),
  );
  for (const name of Object.keys(manifest.dependencies)) {
    const linkPath = join(buildDirectory, 'node_modules', name);
    const packagePath = PACKAGE_DIRECTORIES.map(directory =>
      join(directory, name),
    ).find(existsSync)!;
    mkdirSync(dirname(linkPath), { recursive: true });
    symlinkSync(packagePath, linkPath);
  }
}
