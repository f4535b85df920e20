import { expect, test } from '@jest/globals';

import { setTimeZone } from '../../test/phone/device';
import { captureTime } from './captureTime';

test("reads the camera's clock in the phone's zone", () => {
  setTimeZone('Asia/Tokyo');
  expect(captureTime('2026:05:04 18:30:07')).toBe('2026-05-04T09:30:07.000Z');
});

test.each([undefined, '', '0000:00:00 00:00:00', '    :  :     :  :  ', 7])(
  'knows no time for %j',
  (value) => {
    expect(captureTime(value)).toBeNull();
  },
);
