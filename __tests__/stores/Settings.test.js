import {createFakeServices} from '../../dev/createFakeServices';
import {createTestStore} from '../support/create_test_store';

it.each([
  [['de-AT', 'en-US'], 'de'],
  [['ja-JP', 'pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['ja-JP'], 'en'],
])(
  'selects for device languages %j the language %s',
  async (languageTags, language) => {
    const services = createFakeServices();
    services.deviceLocale.setLocale({languageTags, regionCode: 'US'});

    const {settingsStore} = await createTestStore(services);

    expect(settingsStore.language).toBe(language);
  },
);

it('keeps settings across a restart', async () => {
  const {settingsStore, services} = await createTestStore();
  const patch = {sortOrder: 'title', sidebarCollapsed: true, language: 'ru'};

  await settingsStore.updateSettings(patch);

  expect((await createTestStore(services)).settingsStore).toMatchObject(patch);
});

it.each([
  [{fontSize: 11}, {fontSize: 12}],
  [{fontSize: 33}, {fontSize: 32}],
  [{fontSize: NaN}, {fontSize: 18}],
  [{lineHeight: 0.5}, {lineHeight: 1}],
  [{lineHeight: 3}, {lineHeight: 2.5}],
  [{lineHeight: 1.1 + 0.1}, {lineHeight: 1.2}],
  [{theme: 'sepia'}, {theme: 'system'}],
  [{language: 'xx'}, {language: 'en'}],
])('applies %j as %j', async (patch, expectedSettings) => {
  const {settingsStore} = await createTestStore();

  await settingsStore.updateSettings(patch);

  expect(settingsStore).toMatchObject(expectedSettings);
});

it('keeps a later update while an earlier one is being stored', async () => {
  const {settingsStore, services} = await createTestStore();
  const {setMany} = services.keyValueStore;
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockImplementationOnce(values => {
      settingsStore.updateSettings({fontSize: 21});
      return setMany(values);
    });

  await settingsStore.updateSettings({fontSize: 20});

  expect(settingsStore.fontSize).toBe(21);
});

it('follows settings that another store commits', async () => {
  const {libraryStore, settingsStore} = await createTestStore();

  await libraryStore.commit(changes => changes.setSettings({theme: 'dark'}));

  expect(settingsStore.theme).toBe('dark');
});
