import type { Device } from '../device';
import type { SystemPrompts } from '../device/lock';

export function createSystemPrompts(): SystemPrompts {
  let openCount = 0;
  return {
    isOpen: () => openCount > 0,
    track(result) {
      openCount += 1;
      return result.finally(() => {
        openCount -= 1;
      });
    },
  };
}

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Returns `device` with every call that opens a system screen reported to `systemPrompts`. */
export function trackSystemPrompts(device: Device): Device {
  function trackMethods<
    Name extends string,
    Service extends Record<Name, AsyncMethod>,
  >(service: Service, names: Name[]): Service {
    const methods = names.map((name): [Name, AsyncMethod] => [
      name,
      (...parameters) =>
        device.systemPrompts.track(service[name](...parameters)),
    ]);
    return { ...service, ...Object.fromEntries(methods) };
  }

  return {
    ...device,
    addressBook: trackMethods(device.addressBook, ['openNewContact']),
    biometrics: trackMethods(device.biometrics, ['authenticate']),
    permissions: trackMethods(device.permissions, ['request']),
    fileExporter: trackMethods(device.fileExporter, ['open', 'save', 'share']),
    pickers: trackMethods(device.pickers, ['pickDocuments', 'pickMedia']),
  };
}
