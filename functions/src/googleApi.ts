import type { GoogleAuth } from 'google-auth-library';

/** A Google REST API and the client that authorizes requests to it. */
export interface GoogleApi {
  origin: string;
  auth: Pick<GoogleAuth, 'request'>;
}
