import {getParagraphText} from '../../../src/formats/html/paragraph';
import {parseParagraphs} from '../../../src/formats/html/parser/paragraph_parser';
import {convertTextToHtml} from '../../../src/formats/html/text_to_html';
import {
  createBookDraft,
  createNoteDraft,
} from '../../../src/formats/import/drafts';

const TITLES = {defaultTitle: 'File', frontMatterTitle: 'Front'};

const getText = ({paragraphs}) => paragraphs.map(getParagraphText).join('\n');

/** Returns the book's title, then "chapter/page: text" for each page. */
function getOutline(html) {
  const draft = createBookDraft(parseParagraphs(html), TITLES);
  const describePages = ({title, pages}) =>
    pages.map(page => `${title}/${page.title}: ${getText(page)}`);
  return draft && [draft.title, ...draft.chapters.flatMap(describePages)];
}

describe('createBookDraft', () => {
  it.each([
    [
      'names the book after the file',
      '<h1>A</h1>a<h1>B</h1>b',
      ['File', 'A/: a', 'B/: b'],
    ],
    [
      'takes a single leading heading as the title',
      '<h1>T</h1><h3>A</h3>a<h3>B</h3>',
      ['T', 'A/: a', 'B/: '],
    ],
    [
      'takes a title at chapter level',
      '<h1>T</h1><h1>A</h1>a<h1>B</h1>b',
      ['T', 'A/: a', 'B/: b'],
    ],
    [
      'takes a title with a byline at chapter level',
      '<h1>T</h1>by J<h1>Chapter 1</h1>a<h1>Chapter 2</h1>b',
      ['T', 'Front/: by J', 'Chapter 1/: a', 'Chapter 2/: b'],
    ],
    [
      'takes no title from a prologue',
      '<h1>Prologue</h1>p<h2>A</h2>a<h2>B</h2>b',
      ['File', 'Prologue/: p', 'A/: a', 'B/: b'],
    ],
    [
      'takes no title from a heading after the chapters',
      '<p>Chapter 1<p>a<p>Chapter 2<p>b<h1>Notes</h1>n',
      ['File', 'Chapter 1/: a', 'Chapter 2/: b', 'Notes/: n'],
    ],
    [
      'uses unstyled chapter lines that outnumber the headings',
      '<h1>X</h1><p>Chapter 1<p>a<p>Chapter 2<p>b<p>Chapter 3<p>c<h1>Y</h1>',
      [
        'File',
        'X/: ',
        'Chapter 1/: a',
        'Chapter 2/: b',
        'Chapter 3/: c',
        'Y/: ',
      ],
    ],
    [
      'reads a chapter title from the line below its number',
      '<p>Chapter One<br>Rain<p>a<p>Chapter Two<br>Sun<p>b',
      ['File', 'Chapter One Rain/: a', 'Chapter Two Sun/: b'],
    ],
    [
      'keeps an empty first chapter of two',
      '<h1>A</h1><h1>B</h1>b',
      ['File', 'A/: ', 'B/: b'],
    ],
    [
      'keeps text before the first chapter',
      'x<h1>T</h1>y<h2>A</h2>a<h2>B</h2>b',
      ['T', 'Front/: x\ny', 'A/: a', 'B/: b'],
    ],
    [
      'starts pages at subheadings',
      '<h1>A</h1>a<h2>P</h2>p<h1>B</h1><h3>Q</h3>q',
      ['File', 'A/: a', 'A/P: p', 'B/Q: q'],
    ],
    [
      'starts a chapter at a lone higher heading',
      '<h2>A</h2>a<h2>B</h2>b<h1>C</h1>c',
      ['File', 'A/: a', 'B/: b', 'C/: c'],
    ],
    [
      'treats a blank heading as a blank line',
      '<h1>A</h1><br><p>a</p><h1><br></h1>b<h1>B</h1>c',
      ['File', 'A/: a\n\nb', 'B/: c'],
    ],
    [
      'ignores headings in quotes',
      '<h1>A</h1>a<blockquote><h1>B</h1></blockquote>',
      null,
    ],
    ['needs two chapters', '<h1>T</h1><h2>A</h2>a', null],
  ])('%s', (description, html, expectedOutline) => {
    expect(getOutline(html)).toEqual(expectedOutline);
  });

  it('keeps a heading that is too long for a title in the body', () => {
    const heading = 'a'.repeat(201);

    expect(getOutline(`<h1>B</h1>b<h1>${heading}</h1>`)).toContain(
      `${heading}/: ${heading}`,
    );
  });

  it.each([
    'Chapter 2',
    'CHAPTER IV. The Ball',
    'Chapter Twenty-One: Rain',
    'Chapter 2 The Ball',
    'Epilogue',
    'Глава 2',
    '第二章 雨',
  ])('starts a chapter at the unstyled line %j', line => {
    const html = convertTextToHtml(`Chapter 1\na\n${line}\nb`);

    expect(getOutline(html)).toEqual(['File', 'Chapter 1/: a', `${line}/: b`]);
  });

  it.each([
    'Chapter 2 was the hardest to write.',
    'Chapter and verse',
    'Prologues bore me',
    'Chapter 2\t17',
  ])('starts no chapter at %j', line => {
    expect(
      getOutline(convertTextToHtml(`Chapter 1\na\n${line}\nb`)),
    ).toBeNull();
  });

  it('starts no chapter in a typed table of contents', () => {
    const html = convertTextToHtml(
      'Chapter 1\nChapter 2\nFor Anna\nChapter 1\na\nChapter 2\nb',
    );

    expect(getOutline(html)).toEqual([
      'File',
      'Front/: Chapter 1\nChapter 2\nFor Anna',
      'Chapter 1/: a',
      'Chapter 2/: b',
    ]);
  });
});

describe('createNoteDraft', () => {
  it.each([
    ['<h1>T</h1>a<h2>B</h2>', 'T', 'a\nB'],
    ['a<h1>B</h1>', 'File', 'a\nB'],
    ['<h1>A</h1>a<h1>B</h1>', 'File', 'A\na\nB'],
  ])('gives %j the title %j', (html, expectedTitle, expectedText) => {
    const draft = createNoteDraft(parseParagraphs(html), 'File');

    expect([draft.title, getText(draft)]).toEqual([
      expectedTitle,
      expectedText,
    ]);
  });
});
