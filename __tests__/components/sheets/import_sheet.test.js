import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {
  pressButton,
  renderApp,
  selectMenuAction,
  waitForSheet,
  waitForSheetToClose,
} from '../../support/render_app';

const BOOK_FILE = {
  fileName: 'draft.html',
  text: '<h1>Emma</h1><h2>One</h2>a b<h2>Two</h2>c<img src="a.png">',
};

async function openImportSheet(files, services = createFakeServices()) {
  await renderApp({services});
  services.documentPicker.queueFiles(files);
  await selectMenuAction('More', 'Import');
  await waitForSheet();
  await act(async () => {
    fireEvent(screen.getByTestId('sheet'), 'show');
  });
}

it('shows the counts of a file with chapters before importing it', async () => {
  await openImportSheet([BOOK_FILE]);

  expect(await screen.findByText('2 chapters, 3 words')).toBeOnTheScreen();
});

it('shows what each file became, what was left out and why a file failed', async () => {
  await openImportSheet([BOOK_FILE, {fileName: 'blank.txt', text: ''}]);

  await pressButton('Import as a book');

  await screen.findByText('Import complete');
  expect(screen.getByText('1 book, 2 chapters, 3 words')).toBeOnTheScreen();
  expect(
    screen.getByText('Left out: 1 missing or unsupported image'),
  ).toBeOnTheScreen();
  expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
});

it('imports nothing if the choice is cancelled', async () => {
  await openImportSheet([BOOK_FILE]);
  await screen.findByText('2 chapters, 3 words');

  await pressButton('Cancel');

  expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
});

it('shows progress while a file is read', async () => {
  const services = createFakeServices();
  services.documentPicker.copyToTemporaryFile = () => new Promise(() => {});

  await openImportSheet([BOOK_FILE], services);

  expect(await screen.findByText('Importing draft.html')).toBeOnTheScreen();
});

it('closes if the picker is cancelled', async () => {
  await openImportSheet([]);

  await waitForSheetToClose();

  expect(screen.queryByTestId('sheet')).toBeNull();
});

it('offers a retry if the picker fails', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.documentPicker, 'pickFiles')
    .mockRejectedValueOnce(new Error('no activity'));
  await openImportSheet([{fileName: 'a.txt', text: 'a'}], services);

  await pressButton('Try again');

  expect(await screen.findByText('1 note, 1 word')).toBeOnTheScreen();
});
