import { attempt } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { decodeJwt } from 'jose';

import { APPLICATION_ID } from './types';

export interface SignatureConfig {
  /** Apple Root CA - G3, as Base64 of its DER encoding. */
  rootCertificateBase64: string;
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
}

export interface VerifiedTransaction {
  transactionId: string;
  /** App Review and TestFlight buy in the sandbox. */
  isSandbox: boolean;
}

/**
 * A transaction id can be guessed, so the caller must present the JWS that StoreKit gave the buyer.
 * Resolves with null unless the App Store signed `signedTransaction` for this app.
 */
export async function verifySignedTransaction(
  signedTransaction: string,
  { rootCertificateBase64, appAppleId }: SignatureConfig,
): Promise<VerifiedTransaction | null> {
  // Imported on first use, to keep the library out of the other functions' cold starts.
  const { Environment, SignedDataVerifier, VerificationException, VerificationStatus } =
    await import('@apple/app-store-server-library');

  // The claim selects one of two environments only: the library checks no signature for Xcode's.
  const [, unverifiedClaims] = attempt(() => decodeJwt(signedTransaction));
  const isSandbox = unverifiedClaims?.environment === Environment.SANDBOX;
  // Certificates are then checked at the signing date, so a stored transaction outlives them.
  const enableOnlineChecks = false;
  const verifier = new SignedDataVerifier(
    [Buffer.from(rootCertificateBase64, 'base64')],
    enableOnlineChecks,
    isSandbox ? Environment.SANDBOX : Environment.PRODUCTION,
    APPLICATION_ID,
    appAppleId,
  );

  try {
    const { transactionId } = await verifier.verifyAndDecodeTransaction(signedTransaction);
    return transactionId ? { transactionId, isSandbox } : null;
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error;
    logger.warn('Signed transaction rejected', { reason: VerificationStatus[error.status] });
    return null;
  }
}
