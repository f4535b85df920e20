import { expect, test } from '@jest/globals';
import { AxiosError, CanceledError } from 'axios';

import { device } from '../../test/phone/device';
import { toApiError } from './errors';

test.each([
  [400, 'refused'],
  [422, 'refused'],
  [429, 'busy'],
  [500, 'server'],
  [503, 'busy'],
])('HTTP status %i maps to the code %s', async (status, expectedCode) => {
  const error = Object.assign(new AxiosError(), { response: { status } });
  expect(await toApiError(error)).toHaveProperty('code', expectedCode);
});

test.each([
  [false, 'offline'],
  [true, 'server'],
  [null, 'server'],
])('a network error with isConnected %s maps to the code %s', async (isConnected, expectedCode) => {
  device.isOnline = isConnected;
  expect(await toApiError(new AxiosError('Network Error'))).toHaveProperty('code', expectedCode);
});

test('an aborted request maps to the code cancelled', async () => {
  expect(await toApiError(new CanceledError())).toHaveProperty('code', 'cancelled');
});
