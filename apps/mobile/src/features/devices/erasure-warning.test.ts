import { buildDevice } from '../../../test/factories';
import { getErasureWarning } from './erasure-warning';

test.each([
  { protocol: 'setracker', online: true },
  { protocol: 'json', online: false },
] as const)('a $protocol watch with online=$online needs no warning', (overrides) => {
  expect(getErasureWarning(buildDevice(overrides))).toBeNull();
});
