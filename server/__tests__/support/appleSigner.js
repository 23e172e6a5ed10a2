import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(0x05, 0x00);

export const BUNDLE_ID = 'app.quarterturn.mobile';
export const TRANSACTION_ID = '2000000000000001';
export const SIGNED_DATE_MS = Date.parse('2021-06-01');

const TRANSACTION = {
  bundleId: BUNDLE_ID,
  productId: 'quarterturn_premium',
  type: 'Non-Consumable',
  environment: 'Production',
  originalTransactionId: TRANSACTION_ID,
  signedDate: SIGNED_DATE_MS,
};

export const generateKeyPair = () =>
  crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);

const issueCertificate = async ({ subject, issuer, isAuthority, oid, signingKey }) => {
  const { publicKey, privateKey } = await generateKeyPair();
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2021-01-01'),
    notAfter: new Date('2022-01-01'),
    publicKey,
    signingKey: signingKey ?? issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { subject, privateKey, certificate };
};

/**
 * Generates a chain shaped like the App Store's, valid during 2021, and signs with its leaf.
 * `overrides.leaf` and `overrides.intermediate` replace parameters of those certificates.
 */
export const createAppleSigner = async (overrides = {}) => {
  const root = await issueCertificate({ subject: 'CN=Root', isAuthority: true });
  const intermediate = await issueCertificate({
    subject: 'CN=Intermediate',
    issuer: root,
    isAuthority: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    subject: 'CN=Leaf',
    issuer: intermediate,
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  const signPayload = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);

  const signTransaction = (fields) => signPayload({ ...TRANSACTION, ...fields });

  const signNotification = async (notificationType, signedDate = SIGNED_DATE_MS) =>
    signPayload({
      notificationType,
      signedDate,
      data: { bundleId: BUNDLE_ID, signedTransactionInfo: await signTransaction({ signedDate }) },
    });

  const rootFingerprint = new X509Certificate(root.certificate.toString('pem')).fingerprint256;
  return { rootFingerprint, signTransaction, signNotification };
};
