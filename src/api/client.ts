import { REQUEST_TIMEOUT_MS } from '@winnow/contract';
import axios from 'axios';

import { toApiError } from './errors';

/** Every failure of a request is an `ApiError`. */
export const client = axios.create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  timeout: REQUEST_TIMEOUT_MS,
});

client.interceptors.response.use(undefined, async (error: unknown) => {
  throw await toApiError(error);
});
