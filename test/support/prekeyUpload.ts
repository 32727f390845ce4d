import { createRandomBase64 } from './apiAccount';

const buildPrekey = (id: number, byteCount = 32) => ({
  id,
  publicKey: createRandomBase64(byteCount),
});

const buildSignedPrekey = (id: number, byteCount?: number) => ({
  ...buildPrekey(id, byteCount),
  signature: createRandomBase64(64),
});

const buildKemPrekey = (id: number) => buildSignedPrekey(id, 1184);

/** Keys are random bytes, since the server holds them opaquely. */
export function buildPrekeyUpload(oneTimeCount: number, firstId = 1) {
  const ids = Array.from(
    { length: oneTimeCount },
    (_, index) => firstId + index,
  );
  return {
    replaceExisting: false,
    signedPrekey: buildSignedPrekey(firstId),
    lastResortKemPrekey: buildKemPrekey(firstId + oneTimeCount),
    oneTimePrekeys: ids.map(id => buildPrekey(id)),
    oneTimeSignedPrekeys: ids.map(id => buildSignedPrekey(id)),
    oneTimeKemPrekeys: ids.map(buildKemPrekey),
  };
}
