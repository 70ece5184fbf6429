import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useSelection } from '../useSelection';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));

test("Android's Back leaves select mode, and is then left to the system", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, run) => {
    handlers.add(run);
    return { remove: () => handlers.delete(run) };
  });
  const { result } = renderHook(useSelection);
  expect(handlers.size).toBe(0);

  act(() => result.current.toggle('kyoto'));
  act(() => expect([...handlers].map(run => run())).toEqual([true]));

  expect(result.current.selectedIds).toBeNull();
  expect(handlers.size).toBe(0);
});
