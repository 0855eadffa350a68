import {AlignmentType, BorderStyle, LineRuleType, ShadingType} from 'docx';
import {QUOTE_INDENT, convertToTwips} from './units';

/** A phone's system typeface is not on computers; this is the nearest that is. */
const SYSTEM_FONT_FAMILY = 'Arial';
const CODE_FONT_FAMILY = 'Courier New';
const CODE_SHADING = {type: ShadingType.CLEAR, color: 'auto', fill: 'F2F2F2'};
const CODE_BORDER = {
  style: BorderStyle.SINGLE,
  size: 4,
  space: 4,
  color: 'F2F2F2',
};
const FIRST_LINE_INDENT = 36;
const SINGLE_LINE_SPACING = 240;

function createSpacing({before = 0, after = 0, lineHeight}) {
  return {
    before: convertToTwips(before),
    after: convertToTwips(after),
    ...(lineHeight && {
      line: Math.round(lineHeight * SINGLE_LINE_SPACING),
      lineRule: LineRuleType.AUTO,
    }),
  };
}

const convertToHalfPoints = points => Math.round(points * 2);

function createHeadingStyle(fontSize, {before, after, ...paragraph}) {
  return {
    next: 'BodyText',
    run: {size: convertToHalfPoints(fontSize), bold: true},
    paragraph: {
      keepLines: true,
      spacing: createSpacing({before, after, lineHeight: 1}),
      ...paragraph,
    },
  };
}

function createParagraphStyle(name, options) {
  const id = name.replaceAll(' ', '');
  return {id, name, basedOn: 'Normal', quickFormat: true, ...options};
}

/** Returns the `styles` option of a docx Document. The importer relies on the style names. */
export function createStyles({manuscript, typography, pageLayout}) {
  const {isBook} = manuscript;
  const {font, fontSize, lineHeight} = typography;
  const blockGap = fontSize * 0.75;
  const codeRun = {
    font: CODE_FONT_FAMILY,
    size: convertToHalfPoints(fontSize * 0.85),
    noProof: true,
  };

  return {
    default: {
      document: {
        run: {
          font: font?.family ?? SYSTEM_FONT_FAMILY,
          size: convertToHalfPoints(fontSize),
        },
        paragraph: {widowControl: true, spacing: createSpacing({lineHeight})},
      },
      title: isBook
        ? createHeadingStyle(fontSize * 2, {
            before: pageLayout.pageHeight / 4,
            alignment: AlignmentType.CENTER,
          })
        : createHeadingStyle(fontSize * 1.6, {after: fontSize}),
      heading1: createHeadingStyle(fontSize * 1.5, {
        before: 48,
        after: fontSize * 2,
        alignment: AlignmentType.CENTER,
        pageBreakBefore: true,
        outlineLevel: 0,
      }),
      heading2: createHeadingStyle(fontSize * 1.15, {
        before: fontSize * 1.5,
        after: blockGap,
        keepNext: true,
        outlineLevel: 1,
      }),
      listParagraph: {
        paragraph: {
          spacing: createSpacing({before: blockGap, after: blockGap}),
          contextualSpacing: true,
        },
      },
    },
    paragraphStyles: [
      createParagraphStyle('Body Text', {
        next: isBook ? 'BodyTextFirstIndent' : 'BodyText',
        paragraph: {spacing: createSpacing({after: isBook ? 0 : blockGap})},
      }),
      createParagraphStyle('Body Text First Indent', {
        basedOn: 'BodyText',
        paragraph: {indent: {firstLine: convertToTwips(FIRST_LINE_INDENT)}},
      }),
      createParagraphStyle('Page Separator', {next: 'BodyText'}),
      createParagraphStyle('List Label', {
        paragraph: {keepNext: true, spacing: createSpacing({before: blockGap})},
      }),
      createParagraphStyle('Quote', {
        paragraph: {
          indent: {
            left: convertToTwips(QUOTE_INDENT),
            right: convertToTwips(QUOTE_INDENT),
          },
          spacing: createSpacing({before: blockGap, after: blockGap}),
        },
      }),
      createParagraphStyle('Code Block', {
        run: codeRun,
        paragraph: {
          shading: CODE_SHADING,
          border: {
            top: CODE_BORDER,
            bottom: CODE_BORDER,
            left: CODE_BORDER,
            right: CODE_BORDER,
          },
          spacing: createSpacing({
            before: blockGap,
            after: blockGap,
            lineHeight: 1.15,
          }),
        },
      }),
      ...['Header', 'Footer'].map(name =>
        createParagraphStyle(name, {
          quickFormat: false,
          run: {size: convertToHalfPoints(10)},
          paragraph: {
            alignment: AlignmentType.CENTER,
            spacing: createSpacing({lineHeight: 1}),
          },
        }),
      ),
    ],
    characterStyles: [
      {
        id: 'InlineCode',
        name: 'Inline Code',
        quickFormat: true,
        run: {...codeRun, shading: CODE_SHADING},
      },
    ],
  };
}
