import {act, screen} from '@testing-library/react-native';
import {EditorCommand} from '../../src/editor/protocol';
import {COLORS_BY_SCHEME} from '../../src/theme/tokens';
import {findCommand} from '../support/editor_screen';
import {
  createServicesWithFont,
  listFontNames,
  openFontPicker,
  openSettings,
} from '../support/settings_navigation';

it('acceptance check 11: Offline fonts', async () => {
  const services = await createServicesWithFont('Lalezar');
  services.fontCatalog.setMode('offline');

  await openFontPicker(services);

  expect(await screen.findByText('Connect to browse more fonts')).toBeVisible();
  expect(listFontNames()).toEqual(['System default', 'Lalezar']);
});

it('acceptance check 12: Theme', async () => {
  const {services} = await openSettings();
  expect(screen.getByRole('radio', {name: 'System'})).toBeChecked();
  expect(screen.getByText('Font')).toHaveStyle({
    color: COLORS_BY_SCHEME.light.text,
  });

  await act(async () => services.appearance.setSystemColorScheme('dark'));

  expect(screen.getByText('Font')).toHaveStyle({
    color: COLORS_BY_SCHEME.dark.text,
  });
  expect(await findCommand(EditorCommand.SET_APPEARANCE)).toMatchObject({
    colorScheme: 'dark',
  });
});
