import { act, renderHook } from '@testing-library/react-native';
import { useMountedTabKeys } from '../useMountedTabKeys';

const ROUTES = [{ key: 'first' }, { key: 'second' }, { key: 'third' }];

const renderMountedKeys = () =>
  renderHook((index) => useMountedTabKeys({ routes: ROUTES, index }), { initialProps: 0 });

jest.useFakeTimers();

it('returns only the focused tab on the first render', () => {
  expect(renderMountedKeys().result.current).toEqual(['first']);
});

it('keeps a visited tab after it loses focus', () => {
  const { result, rerender } = renderMountedKeys();
  rerender(2);
  rerender(0);

  expect(result.current).toEqual(['first', 'third']);
});

it('preloads one tab at a time', () => {
  const { result } = renderMountedKeys();
  act(() => jest.advanceTimersByTime(100));

  expect(result.current).toEqual(['first', 'second']);
});
