import {findBundleProblems} from './findBundleProblems';

test.each(['dev/main.tsx', 'test/builders.ts', 'dev\\main.tsx'])(
  'rejects the module %s',
  modulePath => {
    expect(findBundleProblems(['index.js', modulePath], 1)).toEqual([
      `contains the development module ${modulePath}`,
    ]);
  },
);

test.each(['services/device/storage.ts', 'node_modules/library/dev/index.js'])(
  'accepts the module %s',
  modulePath => {
    expect(findBundleProblems(['index.js', modulePath], 1)).toEqual([]);
  },
);

test('rejects paths that are not relative to the project', () => {
  expect(findBundleProblems(['/project/index.js'], 1)).toHaveLength(1);
});

test.each([
  [6_000_000, 0],
  [6_000_001, 1],
])('for %i bytes finds %i problems', (sizeBytes, expectedCount) => {
  expect(findBundleProblems(['index.js'], sizeBytes)).toHaveLength(
    expectedCount,
  );
});
