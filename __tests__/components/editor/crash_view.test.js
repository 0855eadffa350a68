import {act, screen} from '@testing-library/react-native';
import noop from 'lodash/noop';
import {clearTimers} from 'mobx-react';
import {getMountedEditor} from '../../../dev/fakeRichEditor';
import {readStoredBody} from '../../support/editor_builders';
import {
  editBody,
  openNoteFromLibrary,
  renderEditor,
} from '../../support/editor_screen';
import {pressButton} from '../../support/render_app';

let editor;

async function crashAfterEdit({isDiskFull}) {
  editor = await renderEditor();
  editor.services.writeFaults.setDiskFull(isDiskFull);
  await editBody('<p>abc</p>');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  jest.spyOn(getMountedEditor(), 'render').mockImplementation(() => {
    throw new Error('Simulated rendering error');
  });
  await act(async () => getMountedEditor().forceUpdate());
}

afterEach(async () => {
  console.error.mockRestore();
  editor.services.writeFaults.setDiskFull(false);
  await act(() => editor.document.saveEdits());
});

// An aborted render leaves a cleanup timer that would keep Jest's worker alive.
afterAll(() => clearTimers());

it('saves the pending edits', async () => {
  await crashAfterEdit({isDiskFull: false});

  expect(screen.getByText('Your writing is saved.')).toBeVisible();
  expect(await readStoredBody(editor.rootStore, editor.document)).toBe(
    '<p>abc</p>',
  );
});

it('offers to copy text that cannot be saved', async () => {
  await crashAfterEdit({isDiskFull: true});

  await pressButton('Copy text');

  expect(editor.services.clipboard.copiedTexts).toEqual(['Draft\n\nabc']);
});

it('keeps unsaved text across a retry', async () => {
  await crashAfterEdit({isDiskFull: true});

  await pressButton('Try again');
  await openNoteFromLibrary('Draft, Note');

  expect(getMountedEditor().blocks).toEqual(['<p>abc</p>']);
});
