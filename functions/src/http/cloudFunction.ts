import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { createLazyGetter } from '../../../src/domain/common/lazy';

import type { HttpDependencies, HttpHandler } from './httpHandler';

/** The in-memory limits apply per instance, so `maxInstances` bounds the total cost. */
const DEFAULT_OPTIONS: HttpsOptions = { maxInstances: 5, memory: '512MiB', timeoutSeconds: 30 };

export const getAdminAuth = createLazyGetter(() => getAuth(initializeApp()));

export const firebaseDependencies: HttpDependencies = {
  verifyIdToken: idToken => getAdminAuth().verifyIdToken(idToken),
  logError,
};

export function createCloudFunction(handler: HttpHandler, options?: HttpsOptions): HttpsFunction {
  return onRequest({ ...DEFAULT_OPTIONS, ...options }, async (request, response) => {
    const { status, body } = await handler(request);
    response.status(status).set('Cache-Control', 'no-store').json(body);
  });
}
