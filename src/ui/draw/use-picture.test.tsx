import { renderHook } from '@testing-library/react-native';

import { usePicture } from './use-picture';

jest.mock('./pen', () => ({ record: () => ({ name: 'blank' }) }));
jest.mock('./release', () => jest.requireActual('./release.web'));

test('a browser frees each picture once, and only when the canvas can no longer read it', async () => {
  const { result, unmount } = await renderHook(usePicture);
  const [shown, show] = result.current;
  const freed = [];
  for (const name of ['first', 'second'])
    show({ name, dispose: () => freed.push(`${name} while showing ${shown.get().name}`) });
  await unmount();
  expect(freed).toEqual(['first while showing second', 'second while showing blank']);
});
