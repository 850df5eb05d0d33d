import licenses from '@/data/licenses.json';
import { dependencies } from '@/package.json';

test('the licence list matches the dependencies', () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    [...Object.keys(dependencies), 'simple-icons'].sort()
  );
});
