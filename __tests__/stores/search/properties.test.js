import fc from 'fast-check';
import escape from 'lodash/escape';
import sortBy from 'lodash/sortBy';
import {foldText} from '../../../src/utils/text_search';
import {addMedia, replaceNoteBody} from '../../support/library_builders';
import {createSearchLibrary, searchEntries} from '../../support/search_helpers';

/** Few characters make matches likely. Each class of the tokenizer is present. */
const unit = fc.constantFrom(...'aaabbÁя中中文の  .,。’<😀\n');
const createTextArbitrary = maxLength =>
  fc.string({unit, maxLength, size: 'max'});

const noteArbitrary = fc.record({
  title: createTextArbitrary(8),
  fileName: createTextArbitrary(6),
  initialText: createTextArbitrary(80),
  editedText: fc.option(createTextArbitrary(80), {freq: 2}),
});

function convertToHtml(text) {
  const lines = text.split('\n');
  return lines.map(line => `<p>${escape(line)}</p>`).join('');
}

/** Indexes the initial texts and then edits them. Returns each note's final fields. */
async function createEditedLibrary(inputs) {
  const {rootStore, notes} = await createSearchLibrary(
    inputs.map(({title, initialText}) => ({
      title,
      bodyHtml: convertToHtml(initialText),
    })),
  );
  const {libraryStore, searchStore, services} = rootStore;
  await searchStore.prepareIndex();

  const documents = [];
  for (const [index, {id, title}] of notes.entries()) {
    const {fileName, initialText, editedText} = inputs[index];
    await addMedia(libraryStore, services, {
      ownerId: id,
      kind: 'attachment',
      fileName,
    });
    if (editedText !== null) {
      await replaceNoteBody(libraryStore, id, convertToHtml(editedText));
    }
    documents.push({id, title, fileName, text: editedText ?? initialText});
  }
  return {rootStore, documents};
}

function scanDocuments(documents, query) {
  const words = foldText(query).split(/\s/).filter(Boolean);
  const hasAllWords = text =>
    words.every(word => foldText(text).includes(word));
  const matches = documents.filter(
    ({title, text, fileName}) =>
      words.length > 0 && hasAllWords(`${title} ${text} ${fileName}`),
  );
  return sortBy(matches, ({title, text}) => {
    if (hasAllWords(title)) {
      return 0;
    }
    return words.length > 1 && foldText(text).includes(words.join(' ')) ? 1 : 2;
  });
}

it('returns the results of a naive scan, in the same order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(noteArbitrary, {minLength: 1, maxLength: 8}),
      fc.array(createTextArbitrary(5), {minLength: 30, maxLength: 30}),
      async (inputs, queries) => {
        const {rootStore, documents} = await createEditedLibrary(inputs);

        for (const query of queries) {
          const entries = await searchEntries(rootStore, query);

          expect(entries.map(entry => entry.record.id)).toEqual(
            scanDocuments(documents, query).map(({id}) => id),
          );
        }
      },
    ),
    {numRuns: 60},
  ));
