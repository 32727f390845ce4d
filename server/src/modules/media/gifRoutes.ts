import { readFile } from 'node:fs/promises';
import { AppError } from '../../../../common/errors';
import { gifEndpoints } from '../../../../common/wire/media';
import type { ServerContext } from '../../context';
import { loadGifCatalogue } from './gifCatalogue';

export function registerGifRoutes({ config, http }: ServerContext): void {
  const catalogue = loadGifCatalogue(config.GIF_DIRECTORY);
  const gifs = [...catalogue.values()].map(entry => entry.gif);

  http.route(gifEndpoints.list, () => ({ gifs }));

  http.route(gifEndpoints.download, ({ body }) => {
    const entry = catalogue.get(body.gifId);
    if (!entry) {
      throw new AppError('NOT_FOUND', 'no GIF has this gifId');
    }
    return readFile(entry.path);
  });
}
