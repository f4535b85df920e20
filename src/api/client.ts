import { REQUEST_TIMEOUT_MS } from '@winnow/contract';
import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, toApiError } from './errors';

const client = axios.create({ baseURL: process.env.EXPO_PUBLIC_API_URL });

/** Posts `form` to `path` and returns the response body. Rejects only with an `ApiError`. */
export async function postForm<Body>(
  path: string,
  form: FormData,
  config: AxiosRequestConfig & { signal: AbortSignal },
): Promise<Body> {
  // On iOS the `timeout` option of axios is an idle timeout, which a slow upload keeps resetting.
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const signal = AbortSignal.any([config.signal, timeoutSignal]);
  try {
    const response = await client.post<Body>(path, form, { ...config, signal });
    return response.data;
  } catch (error) {
    throw timeoutSignal.aborted ? new ApiError('timeout', error) : await toApiError(error);
  }
}
