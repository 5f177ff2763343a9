import { type KeyObject, X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';

// Apple's root also vouches for developers' certificates. Only these extensions mark the App Store's.
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

/** Returns the leaf's key if `x5c` was an App Store chain at `signedAt`, and throws otherwise. */
export function verifyCertificateChain(
  x5c: string[],
  trustedRoots: X509Certificate[],
  signedAt: Date,
): KeyObject {
  // The chain's own root proves nothing, so the configured one takes its place.
  const [leaf, intermediate] = x5c
    .slice(0, 2)
    .map((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
  if (x5c.length !== 3 || !leaf || !intermediate) {
    throw new Error('x5c must hold 3 certificates');
  }
  const root = trustedRoots.find((candidate) => isIssuedBy(intermediate, candidate));
  if (!root || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not lead to a trusted root');
  }
  if (
    !hasExtension(leaf, RECEIPT_SIGNER_OID) ||
    !hasExtension(intermediate, WWDR_INTERMEDIATE_OID)
  ) {
    throw new Error("x5c lacks the App Store's marker extensions");
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt))) {
    throw new Error('A certificate was not valid at signedDate');
  }
  return leaf.publicKey;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

// node:crypto does not expose a certificate's extensions.
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: Date): boolean {
  return new Date(validFrom) <= time && time <= new Date(validTo);
}
