import {normalizeHtml} from '../../../src/formats/html/normalize_html';

function createWordItem(level, marker, text) {
  return `<p style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span
    style='mso-list:Ignore'>${marker}<span>&nbsp;&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>`;
}

describe('Word', () => {
  it('turns list paragraphs into nested lists', () => {
    const html =
      createWordItem(1, '1.', 'a') +
      createWordItem(3, 'o', 'b') +
      createWordItem(1, '2.', 'c');

    expect(normalizeHtml(html)).toBe(
      '<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>',
    );
  });

  it('keeps a list marker that contains a word', () => {
    const html = createWordItem(1, 'Article I.', 'Scope');

    expect(normalizeHtml(html)).toBe('<ol><li>Article I. Scope</li></ol>');
  });

  it('restores repeated spaces and blank paragraphs', () => {
    const html = `<body><p>a.<span style='mso-spacerun:yes'>&nbsp;\n</span>b</p>
      <p><o:p>&nbsp;</o:p></p></body>`;

    expect(normalizeHtml(html)).toBe('<p>a.  b</p><p><br /></p>');
  });

  it('restores a blank paragraph of a fragment without a body', () => {
    const html = '<p class=MsoNormal><o:p>&nbsp;</o:p></p>';

    expect(normalizeHtml(html)).toBe('<p><br /></p>');
  });

  it('joins the one-item lists of Word for the web', () => {
    const html = `<div><ol start="1"><li data-aria-level="1"><p>a</p></li></ol></div>
      <div><ol start="1"><li data-aria-level="2"><p>b</p></li></ol></div>
      <div><ol start="2"><li data-aria-level="1"><p>c</p></li></ol></div>`;

    expect(normalizeHtml(html)).toBe(
      '<ol><li>a<ol><li>b</li></ol></li><li>c</li></ol>',
    );
  });
});

describe('Google Docs', () => {
  it('ignores the b element around the whole selection', () => {
    const html =
      '<b style="font-weight:normal"><p>a</p><br><p>b</p></b><br class="Apple-interchange-newline">';

    expect(normalizeHtml(html)).toBe('<p>a</p><p><br /></p><p>b</p>');
  });

  it("ignores a link's underline style", () => {
    const html =
      '<a href="https://a.example"><span style="text-decoration:underline">a</span></a>';

    expect(normalizeHtml(html)).toBe(
      '<p><a href="https://a.example">a</a></p>',
    );
  });

  it('ignores the indentation of pretty-printed markup', () => {
    const html =
      '<p>\n\t<span style="white-space:pre-wrap">\n\t\ta b\n\t</span>\n</p>';

    expect(normalizeHtml(html)).toBe('<p>a b</p>');
  });
});

describe('style elements', () => {
  it('applies the class rules of Apple Notes', () => {
    const html = `<style>
      p.p1 {text-align: center; font: 13.0px 'Helvetica Neue'}
      span.s1 {font-weight: bold} .s2, .s3 {text-decoration: underline}
      </style><p class="p1"><span class="s1">a</span><span class="s3">b</span></p>`;

    expect(normalizeHtml(html)).toBe(
      '<p style="text-align:center"><b>a</b><u>b</u></p>',
    );
  });

  it('separates the words that a descendant rule displays as blocks', () => {
    const html =
      '<style>p .line {display: block}</style><p><span class="line">a</span>b</p>';

    expect(normalizeHtml(html)).toBe('<p>a b</p>');
  });

  it('ignores comments, at-rules and rules that hide text', () => {
    const html = `<style>/* p {font-weight: bold} */ p {display: none}
      @media print {b {} p {font-style: italic}}</style><p>a</p>`;

    expect(normalizeHtml(html)).toBe('<p>a</p>');
  });
});

it.each([
  [
    'Google Docs',
    '<ul><li aria-checked="true"><img src="data:," alt="checked" aria-roledescription="checkbox"><p>a</p></li></ul>',
  ],
  [
    'Evernote',
    '<ul style="--en-todo:true"><li style="--en-checked:true"><div>a</div></li></ul>',
  ],
  ['legacy Evernote', '<div><en-todo checked="true"/>a</div>'],
  [
    'Notion',
    '<ul><li><div class="checkbox checkbox-on"></div> <span>a</span></li></ul>',
  ],
  ['Quill', '<ol><li data-list="checked">a</li></ol>'],
])('keeps a checked task from %s', (source, html) => {
  expect(normalizeHtml(html)).toBe('<ul><li data-checked="true">a</li></ul>');
});

it.each([
  [
    'VS Code',
    '<div style="font-family: Menlo; white-space: pre"><div><span>a</span></div><br><div><span>  </span>b</div></div>',
  ],
  [
    'Evernote',
    '<div style="--en-codeblock:true"><div>a</div><div><br></div><div>  b</div></div>',
  ],
  [
    'a web page',
    '<pre><code class="js"><span>a</span>\n\n  <span>b</span>\n</code></pre>',
  ],
])('keeps a code block from %s', (source, html) => {
  expect(normalizeHtml(html)).toBe('<pre><code>a\n\n  b</code></pre>');
});

it.each([
  [
    'PowerPoint',
    `<div><span style='mso-special-format:"numbullet3\\,1"'>1.</span>a</div>
     <div class=O1><span style='mso-special-format:bullet'>v</span>b</div>`,
  ],
  [
    'a Google Docs file',
    '<ol class="c1 lst-kix_a1-0"><li>a</li></ol><ul class="c1 lst-kix_a1-1"><li>b</li></ul>',
  ],
  [
    'Quill',
    '<ol><li>a</li><li data-list="bullet" class="ql-indent-1">b</li></ol>',
  ],
])('keeps a nested list from %s', (source, html) => {
  expect(normalizeHtml(html)).toBe('<ol><li>a<ul><li>b</li></ul></li></ol>');
});

describe('chat apps', () => {
  it('keeps a citation badge within its sentence', () => {
    const html =
      'a<span style="display:inline-flex"><span style="display:flex">b</span></span>c';

    expect(normalizeHtml(html)).toBe('<p>a b c</p>');
  });

  it('keeps one copy of a KaTeX formula', () => {
    const html =
      '<span class="katex-mathml"><math><mi>x</mi></math></span><span class="katex-html">x</span>';

    expect(normalizeHtml(html)).toBe('<p>x</p>');
  });

  it('keeps the newlines of pre-wrap text', () => {
    const html = '<span style="white-space: pre-wrap">a\n\n  b</span>';

    expect(normalizeHtml(html)).toBe('<p>a<br /><br />  b</p>');
  });

  it.each(['👍🏽', '🇳🇴', '1️⃣', ':party-parrot:'])(
    'replaces an image of %s by its text',
    emoji => {
      const html = `Yes<img src="https://a.example/1.png" alt="${emoji}">!`;

      expect(normalizeHtml(html)).toBe(`<p>Yes${emoji}!</p>`);
    },
  );

  it("separates paragraphs at Slack's empty span", () => {
    const html = 'a<span data-stringify-type="paragraph-break"></span>b';

    expect(normalizeHtml(html)).toBe('<p>a</p><p>b</p>');
  });
});

describe('web pages', () => {
  it('collapses white space', () => {
    expect(normalizeHtml('<body><p> a  <b> b </b> </p></body>')).toBe(
      '<p>a <b>b</b></p>',
    );
  });

  it('drops text that the page does not display', () => {
    const html =
      '<title>a</title><p hidden>b</p><p>c<span style="display:none">d</span></p>';

    expect(normalizeHtml(html)).toBe('<p>c</p>');
  });

  it('separates the numbers of a MathML fraction', () => {
    const html = '<math><mfrac><mn>1</mn><mn>2</mn></mfrac></math>';

    expect(normalizeHtml(html)).toBe('<p>1 2</p>');
  });

  it('separates flex items and buttons', () => {
    const html =
      '<div style="display:flex"><span>a</span><span>b</span></div><button>c</button><button>d</button>';

    expect(normalizeHtml(html)).toBe('<p>a b</p><p>c d</p>');
  });
});
