export interface AddressInput {
  localPart: string;
  /** Null for a permanent address. */
  expiresAt: number | null;
}

export interface AddressesModule {
  /** A random local part that reveals nothing about the persona. */
  suggestLocalPart(): string;
  checkAvailability(localPart: string): Promise<boolean>;
  /** Stops the persona's previous address. Rejects with ADDRESS_TAKEN. */
  assignAddress(personaId: string, input: AddressInput): Promise<void>;
  setAddressExpiry(personaId: string, expiresAt: number | null): Promise<void>;
  deleteAddress(personaId: string): Promise<void>;
}
