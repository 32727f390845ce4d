import { createPersonaWithNumber } from '../browser/clientSteps';
import type { BrowserPhone } from '../browser/browserPhone';

const createLookup = getProperty =>
  new Proxy({}, { get: (_target, name) => getProperty(name) });

/** Gives a browser's phone the interface of a Node test phone. Every method becomes asynchronous. */
export function createRemotePhone(browserPhone: BrowserPhone) {
  const { page } = browserPhone;
  const chosenFiles = [];
  const modules = createLookup(module =>
    createLookup(
      method =>
        (...parameters) =>
          page.evaluate(
            call =>
              window.selvary.client.modules[call.module][call.method](
                ...call.parameters,
              ),
            { module, method, parameters },
          ),
    ),
  );
  page.on('filechooser', chooser =>
    chooser.setFiles(
      chosenFiles.splice(0).map(({ bytes, name = 'clip.mp4' }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    ),
  );

  return {
    modules,
    client: { modules },
    device: { mediaControls: { chosenFiles } },
    async createPersona({ name, localPart }) {
      const { id } = await createPersonaWithNumber(browserPhone, name);
      await modules.addresses.assignAddress(id, { localPart, expiresAt: null });
      return modules.personas.getPersona(id);
    },
  };
}
