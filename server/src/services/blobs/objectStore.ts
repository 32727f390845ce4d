export interface ObjectStore {
  /** Resolves once the object is durable. */
  put(id: string, bytes: Uint8Array): Promise<void>;
  get(id: string): Promise<Uint8Array | null>;
  /** Succeeds if the object is already absent. */
  delete(id: string): Promise<void>;
}
