import fs from 'node:fs';
import {getFontFileUrl} from '../../src/api/font_stylesheet';
import {FONT_FACES} from '../../src/utils/font_faces';
import {describeWithCorpus, getCorpusPath} from '../support/corpus';

function getRecordedUrl(fileName, face) {
  const stylesheet = fs.readFileSync(getCorpusPath('fonts', fileName), 'utf8');
  return getFontFileUrl(stylesheet, FONT_FACES[face]);
}

describeWithCorpus('recorded Google Fonts stylesheets', () => {
  it.each([
    ['css2_abel_ttf.css', 'regular', 'abel/v18/MwQ5bhbm2POE6Vg.ttf'],
    ['css2_cardo_ttf.css', 'regular', 'cardo/v19/wlp_gwjKBV1pqiv_.ttf'],
    ['css2_cardo_ttf.css', 'bold', 'cardo/v19/wlpygwjKBV1pqhND-aQR.ttf'],
    ['css2_cardo_ttf.css', 'italic', 'cardo/v19/wlpxgwjKBV1pqhv93IQ.ttf'],
  ])('finds in %s the %s face', (fileName, face, expectedPath) => {
    expect(getRecordedUrl(fileName, face)).toBe(
      `https://fonts.gstatic.com/s/${expectedPath}`,
    );
  });

  it('rejects a face that the response lacks', () => {
    expect(() => getRecordedUrl('css2_cardo_ttf.css', 'boldItalic')).toThrow(
      'no face of italic weight 700',
    );
  });

  it('rejects a response that is split by script', () => {
    expect(() =>
      getRecordedUrl('css2_cardo_woff2_subsets.css', 'regular'),
    ).toThrow('unicode-range');
  });
});
