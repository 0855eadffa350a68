import {countWords} from '../html/count_words';
import {getParagraphText} from '../html/paragraph';

/** Counts the words on the pages of a book draft, as its outline will. */
export async function countBookWords({chapters}, reportProgress) {
  let wordCount = 0;
  for (const {paragraphs} of chapters.flatMap(({pages}) => pages)) {
    wordCount += countWords(paragraphs.map(getParagraphText).join('\n'));
    await reportProgress();
  }
  return wordCount;
}
