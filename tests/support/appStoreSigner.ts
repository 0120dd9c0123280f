import { createPublicKey, generateKeyPairSync, sign } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', critical: true, cA: true };
const ASN1_NULL = '0500';
/** The extensions that mark Apple's intermediate and its transaction signing certificate. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: ASN1_NULL };
const SIGNING_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: ASN1_NULL };

function generatePrivateKey() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

/** Returns Base64 of the DER encoding. `subject` and `issuer` have a `name` and a `privateKey`. */
function createCertificate(subject, issuer, extensions) {
  const fields = {
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    sbjpubkey: createPublicKey(subject.privateKey).export({ type: 'spki', format: 'pem' }),
    issuer: { str: `/CN=${issuer.name}` },
    sigalg: 'SHA256withECDSA',
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    ext: extensions,
  };
  // Node signs, because jsrsasign's own ECDSA takes about a second under Jest.
  const signedBytes = Buffer.from(new KJUR.asn1.x509.TBSCertificate(fields).tohex(), 'hex');
  const sighex = sign('sha256', signedBytes, issuer.privateKey).toString('hex');
  const certificate = new KJUR.asn1.x509.Certificate({ ...fields, sighex });
  return Buffer.from(certificate.tohex(), 'hex').toString('base64');
}

/** Signs payloads as the App Store does, with a new synthetic certificate chain. */
export function createAppStoreSigner() {
  const root = { name: 'Synthetic Root', privateKey: generatePrivateKey() };
  const intermediate = { name: 'Synthetic Intermediate', privateKey: generatePrivateKey() };
  const leaf = { name: 'Synthetic Transaction Signing', privateKey: generatePrivateKey() };
  const rootCertificateBase64 = createCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    createCertificate(leaf, intermediate, [SIGNING_EXTENSION]),
    createCertificate(intermediate, root, [CA_EXTENSION, INTERMEDIATE_EXTENSION]),
    rootCertificateBase64,
  ];
  return {
    rootCertificateBase64,
    signPayload: (payload) =>
      jwt.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}
