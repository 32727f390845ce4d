import type { MediaModule } from '../../src/modules/media/types';
import type { MessageInput } from '../../src/modules/messages/types';
import type { DemoContent, PictureName } from './types';

export async function buildMessageInput(
  media: MediaModule,
  personaId: string,
  { picture, gifId, ...input }: DemoContent,
  loadPicture: (name: PictureName) => Promise<Uint8Array>,
): Promise<MessageInput> {
  const bytes = picture
    ? await loadPicture(picture)
    : gifId && (await media.fetchGif(gifId));
  if (!bytes) {
    return input;
  }
  const file = await media.importFile(personaId, { bytes });
  return { ...input, fileId: file.id };
}
