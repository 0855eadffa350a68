import {screen, within} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/createFakeServices';
import {EditorCommand} from '../../src/editor/protocol';
import {createTestStore} from '../support/create_test_store';
import {findCommand} from '../support/editor_screen';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  typeText,
} from '../support/render_app';
import {
  createServicesWithFont,
  listFontNames,
  openFontPicker,
  openSettings,
} from '../support/settings_navigation';

const {SET_APPEARANCE, SET_FONT} = EditorCommand;

async function createServicesWithSettings(settings) {
  const {settingsStore, services} = await createTestStore();
  await settingsStore.updateSettings(settings);
  return services;
}

describe('Settings', () => {
  it('shows each change in the sample', async () => {
    await openSettings();

    await pressButton('Increase font size');
    await pressButton('Decrease line height');
    await pressControl('switch', 'Show lines');
    await pressControl('radio', 'Dark');

    expect(await findCommand(SET_APPEARANCE)).toMatchObject({
      fontSize: 19,
      lineHeight: 1.4,
      showLines: true,
      colorScheme: 'dark',
    });
  });

  it('disables the steppers at their limits', async () => {
    await openSettings(
      await createServicesWithSettings({fontSize: 32, lineHeight: 1}),
    );

    expect(screen.getByLabelText('Increase font size')).toBeDisabled();
    expect(screen.getByLabelText('Decrease line height')).toBeDisabled();
  });

  it('names a font that is not downloaded, without requesting it', async () => {
    const services = await createServicesWithSettings({fontFamily: 'Lora'});

    await openSettings(services);

    expect(screen.getByText(/^Lora is not downloaded/)).toBeVisible();
    expect(services.fontCatalog.requestCount).toBe(0);
  });
});

describe('LanguagePicker', () => {
  it('selects a language by its own name', async () => {
    const {settingsStore} = await openSettings();
    await pressButton('Language');

    await pressControl('radio', 'Русский');

    expect(settingsStore.language).toBe('ru');
  });
});

describe('FontPicker', () => {
  it('downloads a font and previews it', async () => {
    await openFontPicker();

    await pressControl('radio', 'Lalezar');

    expect(
      screen.getByRole('radio', {name: 'Display · Downloaded'}),
    ).toBeChecked();
    expect(await findCommand(SET_FONT)).toMatchObject({
      font: {family: 'Lalezar'},
    });
  });

  it('keeps the previous font and shows a toast when a download fails', async () => {
    const {services} = await openFontPicker();
    services.fontCatalog.setMode('refuse');

    await pressControl('radio', 'Lora');

    expect(screen.getByRole('radio', {name: 'System default'})).toBeChecked();
    expect(services.toast.messages).toEqual([
      expect.stringContaining('Lora could not be downloaded'),
    ]);
  });

  it('filters by name and category', async () => {
    await openFontPicker();

    await typeText('Search fonts', 'l');
    await pressControl(
      'radio',
      'Display',
      within(screen.getByLabelText('Category')),
    );

    expect(listFontNames()).toEqual(['Lalezar']);
  });

  it('marks a font that lacks the script of the language', async () => {
    const services = createFakeServices();
    services.fontCatalog.listFamilies = async () => [
      {family: 'Latin', category: 'serif', subsets: ['latin']},
      {family: 'Khmer', category: 'display', subsets: ['khmer']},
    ];

    await openFontPicker(services);

    expect(
      screen.getByRole('radio', {name: /Lacks letters/}),
    ).toHaveTextContent(/^Khmer/);
  });

  it('lists all fonts after a retry', async () => {
    const services = createFakeServices();
    services.fontCatalog.setMode('offline');
    await openFontPicker(services);
    services.fontCatalog.setMode('online');

    await pressButton('Try again');

    expect(listFontNames()).toContain('Lora');
  });

  it('removes a download after confirmation', async () => {
    const rootStore = await openFontPicker(
      await createServicesWithFont('Lalezar'),
    );

    await pressButton('Remove Lalezar');
    await pressDialogButton(rootStore, 'Remove');

    expect(screen.queryByText(/Downloaded/)).toBeNull();
  });
});
