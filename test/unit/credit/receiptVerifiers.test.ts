import {
  KeyObject,
  X509Certificate,
  generateKeyPairSync,
  sign,
  webcrypto,
} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY_MS } from '../../../common/clock';
import {
  INTERMEDIATE_OID,
  RECEIPT_SIGNING_OID,
  createAppStoreVerifier,
} from '../../../server/src/modules/credit/receipts/appStore';
import { createPlayVerifier } from '../../../server/src/modules/credit/receipts/play';

const appId = 'app.selvary';
const productId = 'app.selvary.credit.500';
const EXPECTED_ORDER = { orderRef: '2000001', packId: productId, quantity: 1 };
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

async function generateCertificate({
  name,
  issuer = null,
  oid = null,
  isAuthority = true,
}) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter: new Date(Date.now() + DAY_MS),
      publicKey: keys.publicKey,
      signingKey: (issuer ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(isAuthority),
        ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return {
    name,
    privateKey: keys.privateKey,
    der: Buffer.from(certificate.rawData),
  };
}

describe('App Store', () => {
  let trustedRoot;

  beforeAll(async () => {
    trustedRoot = await generateCertificate({ name: 'Root' });
  });

  async function signTransaction(overrides = {}) {
    const root = overrides.root ?? trustedRoot;
    const intermediate = await generateCertificate({
      name: 'Intermediate',
      issuer: root,
      oid: INTERMEDIATE_OID,
      ...overrides.intermediate,
    });
    const leaf = await generateCertificate({
      name: 'Leaf',
      issuer: intermediate,
      oid: RECEIPT_SIGNING_OID,
      isAuthority: false,
      ...overrides.leaf,
    });
    return new SignJWT({
      bundleId: appId,
      environment: 'Production',
      productId,
      quantity: 1,
      signedDate: Date.now(),
      transactionId: EXPECTED_ORDER.orderRef,
      type: 'Consumable',
      ...overrides.claims,
    })
      .setProtectedHeader({
        alg: 'ES256',
        x5c: [leaf, intermediate, root].map(({ der }) =>
          der.toString('base64'),
        ),
      })
      .sign(KeyObject.from(leaf.privateKey));
  }

  const verifyReceipt = (payload, acceptsSandbox = false) =>
    createAppStoreVerifier({
      appId,
      acceptsSandbox,
      rootCertificate: new X509Certificate(trustedRoot.der),
    })(payload);

  test('accepts a transaction signed under the configured root', async () => {
    expect(await verifyReceipt(await signTransaction())).toEqual(
      EXPECTED_ORDER,
    );
  });

  test('accepts a sandbox transaction when configured to', async () => {
    const payload = await signTransaction({
      claims: { environment: 'Sandbox' },
    });

    expect(await verifyReceipt(payload, true)).toEqual(EXPECTED_ORDER);
  });

  test.each([
    ['another app', { claims: { bundleId: 'app.other' } }],
    ['a sandbox purchase', { claims: { environment: 'Sandbox' } }],
    ['a revoked purchase', { claims: { revocationDate: 1 } }],
    [
      'an expired certificate',
      { claims: { signedDate: Date.now() + 2 * DAY_MS } },
    ],
    ['a leaf without the receipt extension', { leaf: { oid: null } }],
    ['an intermediate without its extension', { intermediate: { oid: null } }],
    [
      'an intermediate that is not a CA',
      { intermediate: { isAuthority: false } },
    ],
  ])('rejects %s', async (_, overrides) => {
    expect(await verifyReceipt(await signTransaction(overrides))).toBeNull();
  });

  test('rejects another root with the same name', async () => {
    const root = await generateCertificate({ name: 'Root' });

    expect(await verifyReceipt(await signTransaction({ root }))).toBeNull();
  });

  test('rejects altered claims', async () => {
    const [header, , signature] = (await signTransaction()).split('.');
    const [, claims] = (
      await signTransaction({ claims: { quantity: 9 } })
    ).split('.');

    expect(
      await verifyReceipt([header, claims, signature].join('.')),
    ).toBeNull();
  });
});

describe('Play', () => {
  const generateKeys = () =>
    generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keys = generateKeys();
  const verifyReceipt = createPlayVerifier({
    appId,
    publicKey: keys.publicKey,
  });

  function signPurchase(fields = {}, { privateKey } = keys) {
    const originalJson = JSON.stringify({
      packageName: appId,
      productId,
      purchaseState: 0,
      purchaseToken: EXPECTED_ORDER.orderRef,
      ...fields,
    });
    const signature = sign(
      'sha1',
      Buffer.from(originalJson),
      privateKey,
    ).toString('base64');
    return JSON.stringify({ originalJson, signature });
  }

  test('accepts a purchase signed with the configured key', async () => {
    expect(await verifyReceipt(signPurchase())).toEqual(EXPECTED_ORDER);
  });

  test.each([
    ['another key', signPurchase({}, generateKeys())],
    ['another app', signPurchase({ packageName: 'app.other' })],
    ['an unpaid purchase', signPurchase({ purchaseState: 4 })],
    ['an altered product', signPurchase().replace('credit.500', 'credit.2500')],
    ['malformed JSON', '{'],
  ])('rejects %s', async (_, payload) => {
    expect(await verifyReceipt(payload)).toBeNull();
  });
});
