import { KeyObject, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

interface Issuer {
  subject: string;
  privateKey: CryptoKey;
}

async function issueCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const crypto = webcrypto as Crypto;
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      extensions,
    },
    crypto
  );
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Signs payloads as the App Store does, with a new certificate chain of the same shape. */
export async function createAppStoreSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [authority]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authority, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_OID, false, DER_NULL)],
    intermediate
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  const signingKey = KeyObject.from(leaf.privateKey as webcrypto.CryptoKey);

  return {
    rootCertificate: root.der,
    signPayload: (payload: Record<string, unknown>) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(signingKey),
  };
}
