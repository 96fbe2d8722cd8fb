import { derived } from './useLive';

const createSources = (status) => [100, null, 900].map((updatedAt) => ({ status, updatedAt }));

test('derived reports the newest update time of live sources', () => {
  expect(derived([], ...createSources('live')).updatedAt).toBe(900);
});

test('derived reports the oldest update time of offline sources', () => {
  expect(derived([], ...createSources('offline')).updatedAt).toBe(100);
});
