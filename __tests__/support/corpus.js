import fs from 'node:fs';
import path from 'node:path';

const {CORPUS_DIRECTORY} = process.env;

export const hasCorpus = Boolean(CORPUS_DIRECTORY);

/** Declares a Jest suite that is reported as skipped without CORPUS_DIRECTORY. */
export function describeWithCorpus(name, declareTests) {
  if (hasCorpus) {
    describe(name, declareTests);
  } else {
    // eslint-disable-next-line jest/no-disabled-tests
    it.skip(`${name} (CORPUS_DIRECTORY is not set)`, declareTests);
  }
}

export function getCorpusPath(...segments) {
  return path.resolve(CORPUS_DIRECTORY, ...segments);
}

/** Returns {fileName, xhtml} for each file of books/bookName, in reading order. */
export function readCorpusBook(bookName) {
  const directory = getCorpusPath('books', bookName);
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.xhtml'))
    .sort()
    .map(fileName => ({
      fileName,
      xhtml: fs.readFileSync(path.join(directory, fileName), 'utf8'),
    }));
}
