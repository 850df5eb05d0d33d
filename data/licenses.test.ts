import licenses from '@/data/licenses.json';
import { dependencies } from '@/package.json';

test('the licence list includes every dependency', () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies))
  );
});
