import {addMedia, addOutline} from '../../support/library_builders';
import {
  createSearchLibrary,
  searchEntries,
  searchTitles,
} from '../../support/search_helpers';

async function searchNotes(noteInputs, query) {
  const {rootStore} = await createSearchLibrary(noteInputs);
  return searchTitles(rootStore, query);
}

async function describeFirstMatch(rootStore, query) {
  const [entry] = await searchEntries(rootStore, query);
  return rootStore.searchStore.describeMatch(entry);
}

describe('bodies', () => {
  it.each([
    ['中文', '<p>这是中文标题</p>'],
    ['文', '<p>这是中文标题</p>'],
    ['中文标题', '<p>这是中文标题</p>'],
    ['natasha', '<p>Natásha</p>'],
    ['Natásha', '<p>natasha</p>'],
    ["don't", '<p>don’t</p>'],
    ['don’t', "<p>don't</p>"],
    ['hello', '<p><b>hel</b>lo</p>'],
    ['.*(', '<p>a .*( b</p>'],
    ['mill', '<p>windmills</p>'],
    ['ЕЩЕ', '<p>ещё</p>'],
    ['<b> R&D', '<p>&lt;b&gt; R&amp;D</p>'],
    ['two one', '<p>one</p><p>two</p>'],
  ])('finds %j in %s', async (query, bodyHtml) => {
    expect(await searchNotes([{bodyHtml}], query)).toEqual(['0']);
  });

  it.each([
    ['.*', '<p>text</p>'],
    ['blockquote', '<blockquote><p>text</p></blockquote>'],
    ['<b>', '<p><b>text</b></p>'],
    ['example', '<p><a href="https://example.com/">text</a></p>'],
    ['center', '<p style="text-align:center">text</p>'],
    ['true', '<ul><li data-checked="true">text</li></ul>'],
    ['photo', '<p><img src="media:photo" alt="a &gt; photo" /></p>'],
    ['amp', '<p>R&amp;D</p>'],
    ['onetwo', '<p>one</p><p>two</p>'],
    ['one three', '<p>one two</p>'],
    ['中文标', '<p>中文和文标</p>'],
    [' ', '<p>one two</p>'],
  ])('does not find %j in %s', async (query, bodyHtml) => {
    expect(await searchNotes([{bodyHtml}], query)).toEqual([]);
  });
});

describe('titles', () => {
  it('matches terms that are divided between the title and the body', async () => {
    const notes = [{title: 'Tide', bodyHtml: '<p>mill</p>'}];

    expect(await searchNotes(notes, 'tide mill')).toEqual(['Tide']);
  });

  it('lists title matches, then exact phrases, then other matches', async () => {
    const notes = [
      {title: 'Apart', bodyHtml: '<p>mill at low tide</p>'},
      {title: 'Phrase', bodyHtml: '<p>a tide mill</p>'},
      {title: 'Mill and tide'},
    ];

    expect(await searchNotes(notes, 'tide mill')).toEqual([
      'Mill and tide',
      'Phrase',
      'Apart',
    ]);
  });

  it('lists the latest of equal matches first', async () => {
    const notes = [
      {title: 'Old mill', updatedAt: 1},
      {title: 'New mill', updatedAt: 2},
    ];

    expect(await searchNotes(notes, 'mill')).toEqual(['New mill', 'Old mill']);
  });

  it('lists a book, its chapters and its pages in reading order', async () => {
    const {rootStore} = await createSearchLibrary([]);
    await addOutline(
      rootStore.libraryStore,
      {'Sea I': ['Sea a', 'Land'], 'Sea II': ['Sea b']},
      {title: 'The Sea'},
    );

    expect(await searchTitles(rootStore, 'sea')).toEqual([
      'The Sea',
      'Sea I',
      'Sea a',
      'Sea II',
      'Sea b',
    ]);
  });
});

describe('attachments', () => {
  async function createNoteWithFiles(kind, fileNames) {
    const {rootStore, notes} = await createSearchLibrary([{title: 'Trip'}]);
    for (const fileName of fileNames) {
      await addMedia(rootStore.libraryStore, rootStore.services, {
        ownerId: notes[0].id,
        kind,
        fileName,
      });
    }
    return rootStore;
  }

  it('finds a note by the name of an attachment', async () => {
    const rootStore = await createNoteWithFiles('attachment', ['Résumé.pdf']);

    expect(await searchTitles(rootStore, 'resume')).toEqual(['Trip']);
  });

  it('finds a decomposed file name', async () => {
    const fileName = 'мой.pdf'.normalize('NFD');
    const rootStore = await createNoteWithFiles('attachment', [fileName]);

    expect(await searchTitles(rootStore, 'мой')).toEqual(['Trip']);
  });

  it('names only the attachments that match', async () => {
    const fileNames = ['map.pdf', 'ticket.pdf'];
    const rootStore = await createNoteWithFiles('attachment', fileNames);

    expect(await describeFirstMatch(rootStore, 'ticket')).toEqual({
      snippet: null,
      attachmentNames: ['ticket.pdf'],
    });
  });

  it('ignores the file name of an image, which the user never sees', async () => {
    const rootStore = await createNoteWithFiles('image', ['beach.png']);

    expect(await searchTitles(rootStore, 'beach')).toEqual([]);
  });
});

describe('snippets', () => {
  async function getSnippet(bodyHtml, query) {
    const {rootStore} = await createSearchLibrary([{bodyHtml}]);
    return (await describeFirstMatch(rootStore, query)).snippet;
  }

  it('starts at a word shortly before the match', async () => {
    const bodyHtml = `<p>${'filler '.repeat(50)}Natásha danced</p>`;

    expect(await getSnippet(bodyHtml, 'natasha')).toEqual({
      text: '…filler filler filler Natásha danced',
      matchedText: 'Natásha',
    });
  });

  it('starts no earlier than the paragraph of the match', async () => {
    const snippet = await getSnippet('<p>First</p><p>The mill</p>', 'mill');

    expect(snippet.text).toBe('The mill');
  });

  it('does not start inside a surrogate pair', async () => {
    const snippet = await getSnippet(`<p>${'😀'.repeat(30)}-mill</p>`, 'mill');

    expect(snippet.text).toBe(`…${'😀'.repeat(11)}-mill`);
  });

  it('prefers the exact phrase to an earlier term', async () => {
    const snippet = await getSnippet('<p>mill, Tide Mill</p>', 'tide mill');

    expect(snippet.matchedText).toBe('Tide Mill');
  });

  it('prefers the longest term', async () => {
    const snippet = await getSnippet('<p>the old ledger</p>', 'the ledger');

    expect(snippet.matchedText).toBe('ledger');
  });
});
