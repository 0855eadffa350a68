import {hasCorpus, readCorpusBook} from '../../__tests__/support/corpus';
import {getBody, openNewNote, reopenNote} from '../support/editor_screen';
import {expect, test} from '../support/test';

/** Runs in the browser. innerText would omit the sections that are off screen. */
function readWords(root) {
  const listWords = selector =>
    [...root.querySelectorAll(selector)].flatMap(
      ({textContent}) => textContent.match(/\S+/g) ?? [],
    );
  return {words: listWords('h2, p'), italicWords: listWords('i, em')};
}

test('keeps a pasted chapter word for word, with its italics', async ({
  page,
}) => {
  test.skip(!hasCorpus, 'CORPUS_DIRECTORY is not set');
  const [{xhtml}] = readCorpusBook('pride-and-prejudice');
  await page.setContent(xhtml.slice(xhtml.indexOf('<body')));
  const expected = await page.locator('body').evaluate(readWords);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+c');
  await page.goto('/');
  await openNewNote(page);

  await page.keyboard.press('ControlOrMeta+v');

  await expect(getBody(page)).toContainText('a truth universally acknowledged');
  await reopenNote(page);
  expect(expected.italicWords).not.toEqual([]);
  await expect.poll(() => getBody(page).evaluate(readWords)).toEqual(expected);
});
