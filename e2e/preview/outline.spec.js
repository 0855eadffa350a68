import times from 'lodash/times';
import {getButton} from '../support/controls';
import {getBody} from '../support/editor_screen';
import {declareLargeBookTests} from '../support/large_book_tests';
import {createBook, dragRow, listRowTitles, openBook} from '../support/outline';
import {expect, test} from '../support/test';

function createChapter(title, pageTitles) {
  const pages = pageTitles.map(pageTitle => ({
    title: pageTitle,
    bodyHtml: '<p>Text</p>',
  }));
  return {title, pages};
}

async function openSmallBook(page) {
  await createBook(page, [
    createChapter('One', ['a', 'b']),
    createChapter('Two', ['c']),
    createChapter('Empty', []),
  ]);
  await openBook(page);
}

function expectRowTitles(page, expectedTitles) {
  return expect.poll(() => listRowTitles(page)).toEqual(expectedTitles);
}

test('acceptance check 4: Book outline', async ({page}) => {
  const expectedTitles = ['Chapter 2', 'b', 'Chapter 1', 'a'];
  await createBook(page, [
    createChapter('Chapter 1', ['a']),
    createChapter('Chapter 2', ['b']),
  ]);
  await openBook(page);

  await dragRow(page, 'Chapter 2', 'Chapter 1');
  await expectRowTitles(page, expectedTitles);
  await page.reload();
  await openBook(page);

  await expectRowTitles(page, expectedTitles);
});

test('drags a page into an empty chapter', async ({page}) => {
  await openSmallBook(page);

  await dragRow(page, 'a', 'Empty');

  await expectRowTitles(page, ['One', 'b', 'Two', 'c', 'Empty', 'a']);
});

test('drags a page into a collapsed chapter, which expands', async ({page}) => {
  await openSmallBook(page);
  await page.getByRole('button', {name: /^Two, Chapter/}).click();
  await expect(getButton(page, 'Add page to Two')).toBeHidden();

  await dragRow(page, 'a', 'Two');

  await expectRowTitles(page, ['One', 'b', 'Two', 'c', 'a', 'Empty']);
});

test('continues writing at the end of the page', async ({page}) => {
  await openSmallBook(page);

  await getButton(page, 'Continue writing').click();
  await expect(getBody(page)).toBeFocused();
  await page.keyboard.type(' and more');

  await expect(getBody(page)).toHaveText('Text and more');
});

test('shows the title in the header once the list is scrolled', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openSmallBook(page);

  await page.getByTestId('outline-list').hover();
  await page.mouse.wheel(0, 200);

  await expect(page.getByRole('heading', {name: 'Novel'})).toBeVisible();
});

test.describe('in Arabic', () => {
  test.use({locale: 'ar'});

  test('drags a chapter by its mirrored handle', async ({page}) => {
    await openSmallBook(page);

    await dragRow(page, 'Two', 'One');

    await expectRowTitles(page, ['Two', 'c', 'One', 'a', 'b', 'Empty']);
  });
});

declareLargeBookTests(() =>
  times(300, index => createChapter(`Chapter ${index + 1}`, ['Scene'])),
);
