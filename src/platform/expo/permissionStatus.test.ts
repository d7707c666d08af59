import { PermissionStatus } from 'expo';

import { mapPermission } from './permissionStatus';

const { DENIED, GRANTED, UNDETERMINED } = PermissionStatus;

describe('mapPermission', () => {
  it.each([
    ['granted', 'after consent', GRANTED, true, true],
    ['undetermined', 'before the first prompt', UNDETERMINED, false, true],
    ['undetermined', 'for a denied status that can still prompt', DENIED, false, true],
    ['denied', 'when no prompt can be shown', DENIED, false, false],
    ['denied', 'for a granted permission with notifications disabled', DENIED, true, true],
  ])('returns %s %s', (expected, _condition, status, granted, canAskAgain) => {
    expect(mapPermission({ status, granted, canAskAgain, expires: 'never' })).toBe(expected);
  });
});
