import fc from 'fast-check';
import range from 'lodash/range';
import {findMatchRanges, foldText} from '../../src/utils/text_search';

function listMatches(text, query) {
  return findMatchRanges(text, query).map(({start, end}) =>
    text.slice(start, end),
  );
}

describe('foldText', () => {
  it.each([
    ['Natásha', 'natasha'],
    ['Nata\u0301sha', 'natasha'],
    ['“Don’t”', '"don\'t"'],
    ['«Ёлка»', '"елка"'],
    ['İSTANBUL ılık', 'istanbul ilik'],
    ['Łódź Søren Việt', 'lodz soren viet'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['أَحْمَد', 'احمد'],
    ['co\u00adop\u00a0shop', 'coop shop'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });

  it.each(['мой', 'がぎ', 'किताब', '한글', '😀'])(
    'keeps the spelling of %s',
    text => {
      expect(foldText(text)).toBe(text);
    },
  );

  it('makes no character longer', () => {
    const characters = range(0x10000).map(code => String.fromCharCode(code));

    expect(characters.filter(text => foldText(text).length > 1)).toEqual([]);
  });

  it('is idempotent', () => {
    const foldedTexts = range(0x3000).map(code =>
      foldText(String.fromCharCode(code)),
    );

    expect(foldedTexts.filter(text => foldText(text) !== text)).toEqual([]);
  });
});

describe('findMatchRanges', () => {
  it('returns the range of each match', () => {
    expect(findMatchRanges('Café, cafe', 'CAFE')).toEqual([
      {start: 0, end: 4},
      {start: 6, end: 10},
    ]);
  });

  it('includes the combining accents of a match', () => {
    expect(listMatches('e\u0301 cafe\u0301 au lait', 'cafe')).toEqual([
      'cafe\u0301',
    ]);
  });

  it('keeps its indexes after a letter whose lowercase is longer', () => {
    expect(listMatches('İİİ word', 'word')).toEqual(['word']);
  });

  it('returns no overlapping matches', () => {
    expect(listMatches('aaaaa', 'aa')).toEqual(['aa', 'aa']);
  });

  it('treats pattern syntax as text', () => {
    expect(listMatches('abc .*( def', '.*(')).toEqual(['.*(']);
  });

  it.each(['', '\u0301'])('finds nothing for the query %j', query => {
    expect(findMatchRanges('cafe\u0301', query)).toEqual([]);
  });

  it('returns only ranges whose text folds to the query', () => {
    const unit = fc.constantFrom(...'aÁİiΣς ’😀', '\u0301', '\u00ad');
    const query = fc.string({unit, minLength: 1, maxLength: 2});

    fc.assert(
      fc.property(fc.string({unit, size: 'medium'}), query, (text, term) =>
        listMatches(text, term).every(
          match => foldText(match) === foldText(term),
        ),
      ),
    );
  });
});
