import {Appearance} from 'react-native';
import {appearance} from '../../src/native/appearance';

const getColorScheme = jest.spyOn(Appearance, 'getColorScheme');
const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('passes the theme %s to the system as %s', (theme, expected) => {
  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('treats an unknown colour scheme as light', () => {
  getColorScheme.mockReturnValue(null);

  expect(appearance.getColorScheme()).toBe('light');
});

it('notifies a listener without waiting for the native event', () => {
  getColorScheme.mockReturnValue('dark');
  const listener = jest.fn();
  appearance.subscribe(listener);

  appearance.setTheme('dark');

  expect(listener).toHaveBeenCalledWith('dark');
});
