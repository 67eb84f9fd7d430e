import { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';

import { createLazyGetter } from '../../../src/domain/common/lazy';

const getGoogleAuth = createLazyGetter(
  () => new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
);

/** Returns a Google Play Developer API token of the function's service account. */
export async function getPlayAccessToken(): Promise<string> {
  return z.string().parse(await getGoogleAuth().getAccessToken());
}
