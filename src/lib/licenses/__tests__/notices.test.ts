import { dependencies } from '../../../../package.json';
import { LIBRARY_NOTICES } from '../notices.generated';

// `npm run generate:licenses` updates the notices.
it('has a notice for each dependency in package.json', () => {
  const packageNames = LIBRARY_NOTICES.flatMap((notice) => notice.packageNames);
  expect(packageNames.sort()).toEqual(Object.keys(dependencies).sort());
});
