import {
  dragRow,
  listRowTitles,
  openBook,
  renderOutline,
} from '../support/outline_screen';

it('acceptance check 4: Book outline', async () => {
  const {services} = await renderOutline({
    'Chapter 1': ['a'],
    'Chapter 2': ['b'],
  });
  const secondChapterRowIndex = 3;

  await dragRow(secondChapterRowIndex, 0);
  await openBook(services);

  expect(listRowTitles()).toEqual(['Chapter 2', 'b', 'Chapter 1', 'a']);
});
