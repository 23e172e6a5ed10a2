// @peculiar/x509 requires this polyfill to load first.
import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

const CLOCK_SKEW_MS = 60_000;

// Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

// Node's X509Certificate does not expose extensions.
const hasExtension = (certificate, oid) =>
  new ParsedCertificate(certificate.raw).getExtension(oid) !== null;

const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }, timeMs) =>
  Date.parse(validFrom) - CLOCK_SKEW_MS <= timeMs && timeMs <= Date.parse(validTo) + CLOCK_SKEW_MS;

const headerSchema = z.object({ x5c: z.array(z.string()).length(3) });

const readCertificateChain = (signedData) => {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(signedData));
  return x5c.map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
};

const assertTrustedChain = ([leaf, intermediate, root], rootFingerprint) => {
  if (root.fingerprint256 !== rootFingerprint) throw new Error('x5c must end at the pinned root');
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('each x5c certificate must be issued by the next');
  }
  if (
    !hasExtension(leaf, RECEIPT_SIGNING_OID) ||
    !hasExtension(intermediate, INTERMEDIATE_AUTHORITY_OID)
  ) {
    throw new Error('x5c must carry the App Store extensions');
  }
};

/** Returns the payload of a JWS that the App Store signed, or throws. Uses no network. */
export const verifySignedData = async (signedData, rootFingerprint) => {
  const chain = readCertificateChain(signedData);
  assertTrustedChain(chain, rootFingerprint);
  await compactVerify(signedData, chain[0].publicKey, { algorithms: ['ES256'] });
  const payload = decodeJwt(signedData);
  // A receipt outlives its certificates, so validity is checked at the time of signing.
  if (!chain.every((certificate) => isValidAt(certificate, payload.signedDate))) {
    throw new Error('each x5c certificate must be valid at signedDate');
  }
  return payload;
};
