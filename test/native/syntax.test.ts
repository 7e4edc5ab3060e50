import { expect, test } from 'vitest';
import { faultsIn, nativeFiles, readSource, treeOf } from './syntax.ts';

test.each(nativeFiles)('%s parses', (path) => {
  expect(faultsIn(treeOf(path))).toEqual([]);
});

test.each(['.swift', '.kt'])('a %s file that has lost a bracket does not', (extension) => {
  const path = nativeFiles.find((path) => path.endsWith(`Module${extension}`));
  for (const bracket of ['}', ')']) {
    expect(faultsIn(treeOf(path, readSource(path).replace(bracket, '')))).not.toEqual([]);
  }
});
