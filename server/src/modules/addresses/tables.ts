/** A keyed hash of every address ever issued. Rows outlive their account. */
export interface IssuedAddressesTable {
  addressHash: Buffer;
}

declare module '../../services/database/tables' {
  interface Tables {
    issuedAddresses: IssuedAddressesTable;
  }
}
