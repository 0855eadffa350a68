import {renderListIndent} from './numbering';
import {renderRuns} from './render_runs';
import {LIST_INDENT, QUOTE_INDENT} from './units';

const STYLE_IDS_BY_ROLE = {
  bookTitle: 'Title',
  noteTitle: 'Title',
  chapter: 'Heading1',
  page: 'Heading2',
};

/** In a right-to-left paragraph, Word reads "left" as the right edge. */
const LTR_JUSTIFICATIONS = {
  left: 'left',
  center: 'center',
  right: 'right',
  justify: 'both',
};
const RTL_JUSTIFICATIONS = {
  ...LTR_JUSTIFICATIONS,
  left: 'right',
  right: 'left',
};

const CHECKBOX_FONT = 'MS Gothic';

function renderCheckbox(isChecked) {
  return (
    `<w:sdt><w:sdtPr><w14:checkbox><w14:checked w14:val="${Number(
      isChecked,
    )}"/>` +
    `<w14:checkedState w14:val="2612" w14:font="${CHECKBOX_FONT}"/>` +
    `<w14:uncheckedState w14:val="2610" w14:font="${CHECKBOX_FONT}"/>` +
    '</w14:checkbox></w:sdtPr><w:sdtContent><w:r><w:rPr>' +
    `<w:rFonts w:ascii="${CHECKBOX_FONT}" w:eastAsia="${CHECKBOX_FONT}" w:hAnsi="${CHECKBOX_FONT}"/>` +
    `</w:rPr><w:t>${isChecked ? '☒' : '☐'}</w:t></w:r></w:sdtContent></w:sdt>` +
    '<w:r><w:tab/></w:r>'
  );
}

function renderParagraph(paragraph, body, options) {
  const {alignment, isRightToLeft, runs} = paragraph;
  const {styleId, indent = 0, listItem} = options;
  const justifications = isRightToLeft
    ? RTL_JUSTIFICATIONS
    : LTR_JUSTIFICATIONS;
  const {relationships, pageLayout} = body;
  return (
    `<w:p><w:pPr><w:pStyle w:val="${styleId}"/>` +
    (listItem?.numberingXml ?? '') +
    (isRightToLeft ? '<w:bidi/>' : '') +
    (listItem?.indentXml ?? '') +
    (alignment ? `<w:jc w:val="${justifications[alignment]}"/>` : '') +
    '</w:pPr>' +
    (listItem?.checkboxXml ?? '') +
    renderRuns(runs, {relationships, pageLayout, indent, isRightToLeft}) +
    '</w:p>'
  );
}

function getMarkerType(list, item) {
  if (item.isChecked !== null) {
    return 'task';
  }
  return list.isOrdered ? 'number' : 'bullet';
}

function renderList(list, body, isQuoted, level) {
  const quoteIndent = isQuoted ? QUOTE_INDENT : 0;
  const startIndent = quoteIndent + (level + 1) * LIST_INDENT;
  const numIdsByMarkerType = {};

  function renderItem(item) {
    const markerType = getMarkerType(list, item);
    numIdsByMarkerType[markerType] ??= body.numbering.addList(
      markerType,
      level,
    );
    const numId = numIdsByMarkerType[markerType];
    const paragraphXml = renderParagraph(item.paragraph, body, {
      styleId: isQuoted ? 'Quote' : 'ListParagraph',
      indent: startIndent + quoteIndent,
      listItem: {
        numberingXml: `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${numId}"/></w:numPr>`,
        indentXml: isQuoted ? renderListIndent(startIndent) : '',
        checkboxXml:
          markerType === 'task' ? renderCheckbox(item.isChecked) : '',
      },
    });
    const nestedLists = item.lists.map(nestedList =>
      renderList(nestedList, body, isQuoted, level + 1),
    );
    return paragraphXml + nestedLists.join('');
  }

  return list.items.map(renderItem).join('');
}

function getParagraphOptions({isIndented, isListLabel}, isQuoted) {
  if (isListLabel) {
    return {styleId: 'ListLabel'};
  }
  if (isQuoted) {
    return {styleId: 'Quote', indent: 2 * QUOTE_INDENT};
  }
  return {styleId: isIndented ? 'BodyTextFirstIndent' : 'BodyText'};
}

/**
 * Returns the WordprocessingML paragraphs of block. body is {relationships,
 * numbering, pageLayout}; the first two collect what the paragraphs refer to.
 */
export function renderBlock(block, body, isQuoted = false) {
  switch (block.type) {
    case 'heading':
      return renderParagraph(block, body, {
        styleId: STYLE_IDS_BY_ROLE[block.role],
      });
    case 'pageSeparator':
      return renderParagraph({runs: []}, body, {styleId: 'PageSeparator'});
    case 'code': {
      const runs = [{type: 'text', text: block.text}];
      return renderParagraph({...block, runs}, body, {styleId: 'CodeBlock'});
    }
    case 'quote':
      return block.blocks.map(child => renderBlock(child, body, true)).join('');
    case 'list':
      return renderList(block, body, isQuoted, 0);
    default:
      return renderParagraph(block, body, getParagraphOptions(block, isQuoted));
  }
}
