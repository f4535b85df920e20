import NetInfo from '@react-native-community/netinfo';
import { HttpStatusCode, isAxiosError, isCancel } from 'axios';

// By default netinfo polls a third party's host to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export type ApiErrorCode = 'offline' | 'timeout' | 'busy' | 'refused' | 'server' | 'malformed' | 'cancelled';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, cause?: unknown) {
    super(`The request failed: ${code}.`, { cause });
    this.code = code;
  }
}

function codeOfStatus(status: number): ApiErrorCode {
  if (status === HttpStatusCode.TooManyRequests || status === HttpStatusCode.ServiceUnavailable)
    return 'busy';
  return status < HttpStatusCode.InternalServerError ? 'refused' : 'server';
}

async function getErrorCode(error: unknown): Promise<ApiErrorCode> {
  if (isAxiosError(error) && error.response) return codeOfStatus(error.response.status);
  if (isCancel(error)) return 'cancelled';
  // Checked only after a failure, because a device that reports no connection can still reach a local server.
  const { isConnected } = await NetInfo.refresh();
  return isConnected === false ? 'offline' : 'server';
}

export const toApiError = async (error: unknown): Promise<ApiError> =>
  new ApiError(await getErrorCode(error), error);
