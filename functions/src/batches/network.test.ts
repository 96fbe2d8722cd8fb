import { networkOf } from './network';

it.each([
  ['2001:db8:0:1::1', '2001:0db8:0000:0001:aaaa::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['192.0.2.7', '::ffff:192.0.2.7', true],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.8', false],
])('takes %s and %s for one network: %s', (one, other, same) => {
  expect(networkOf(one) === networkOf(other)).toBe(same);
});
