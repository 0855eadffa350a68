import {getBody} from '../support/editor_screen';
import {createBook} from '../support/outline';
import {expect, test} from '../support/test';

test('opens a search result at the match', async ({page}) => {
  const filler = '<p>A line of the story.</p>'.repeat(100);
  const bodyHtml = `${filler}<p>Then Nat<b>ásha</b> danced.</p>${filler}`;
  await createBook(page, [{title: 'One', pages: [{title: 'Ball', bodyHtml}]}]);

  await page.getByRole('searchbox').pressSequentially('natasha');
  await page.getByTestId('search-result').click();

  await expect(
    getBody(page).getByText('Then Natásha danced.'),
  ).toBeInViewport();
  await expect(page.getByText('1 of 1')).toBeVisible();
});
