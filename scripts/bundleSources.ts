import path from 'node:path';

const NON_APP_DIRECTORIES = ['bench', 'dev', 'scripts', 'server', 'test'];

/** Returns the source map's `sources` that must not ship, relative to `projectRoot`. */
export function findForbiddenSources(
  sources: string[],
  projectRoot: string,
): string[] {
  return sources
    .map(source =>
      path.relative(projectRoot, path.resolve(projectRoot, source)),
    )
    .filter(source => NON_APP_DIRECTORIES.includes(source.split(path.sep)[0]));
}
