export interface Closable {
  close(): Promise<unknown>;
}

export type TrackResource = <Resource extends Closable>(
  resource: Resource,
) => Resource;

/**
 * Adds a `close` to the result of `start`, which closes the tracked resources
 * in reverse order. They are also closed if `start` rejects.
 */
export async function startResources<Result extends object>(
  start: (track: TrackResource) => Promise<Result>,
): Promise<Result & Closable> {
  const resources: Closable[] = [];
  const closeResources = async (): Promise<void> => {
    for (const resource of resources.reverse()) {
      await resource.close();
    }
  };
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= closeResources());

  try {
    const result = await start(resource => {
      resources.push(resource);
      return resource;
    });
    return { ...result, close };
  } catch (error) {
    await close();
    throw error;
  }
}
