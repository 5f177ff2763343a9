import 'reflect-metadata';

import { randomUUID, subtle, type webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

interface Signer {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

interface SignerOptions {
  issuer?: Signer;
  isAuthority?: boolean;
  markerOid?: string;
  name?: string;
  notAfter?: Date;
}

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const DER_NULL = new Uint8Array([5, 0]);

/** Creates a key and its certificate, which is self-signed without an `issuer`. */
export async function createSigner(options: SignerOptions): Promise<Signer> {
  const { issuer, isAuthority = false, markerOid, name = `CN=${randomUUID()}` } = options;
  const keys = await subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.certificate.subject ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter: options.notAfter ?? new Date('2100-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Creates the leaf, intermediate and root of a chain shaped like the App Store's. */
export async function createChain(
  root: Signer,
  overrides: { leaf?: SignerOptions; intermediate?: SignerOptions } = {},
): Promise<[Signer, ...Signer[]]> {
  const intermediate = await createSigner({
    issuer: root,
    isAuthority: true,
    markerOid: INTERMEDIATE_OID,
    ...overrides.intermediate,
  });
  const leaf = await createSigner({ issuer: intermediate, markerOid: LEAF_OID, ...overrides.leaf });
  return [leaf, intermediate, root];
}

export function signPayload(payload: Record<string, unknown>, chain: [Signer, ...Signer[]]) {
  const x5c = chain.map(({ certificate }) => certificate.toString('base64'));
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(chain[0].privateKey);
}
