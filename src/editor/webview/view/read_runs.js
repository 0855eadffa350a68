import {NO_MARKS} from '../../../formats/html/paragraph';
import {
  changeMarks,
  getRunsLength,
  mergeRuns,
  sliceRuns,
} from '../../../formats/html/runs';
import {parseLinkUrl} from '../../../utils/link_url';
import {getMediaId} from '../model/images';

const MARKS_BY_TAG = {
  b: 'b',
  i: 'i',
  u: 'u',
  s: 's',
  strike: 's',
  sub: 'sub',
  sup: 'sup',
  code: 'code',
};

function addElementMarks(marks, element) {
  if (element.localName === 'a') {
    return changeMarks(marks, {
      a: parseLinkUrl(element.getAttribute('href') ?? ''),
    });
  }
  const mark = MARKS_BY_TAG[element.localName];
  return mark ? {...marks, [mark]: true} : marks;
}

function readImage(element) {
  const src = element.dataset.src ?? element.getAttribute('src') ?? '';
  const readDimension = name =>
    parseInt(element.getAttribute(name), 10) || null;
  if (!getMediaId(src)) {
    return null;
  }
  return {
    src,
    width: readDimension('width'),
    height: readDimension('height'),
    alt: element.getAttribute('alt'),
  };
}

function collectRuns(nodes, marks, runs) {
  for (const node of nodes) {
    if (node.nodeType === Node.TEXT_NODE) {
      runs.push({marks, text: node.data});
    } else if (node.localName === 'br') {
      runs.push({marks, text: '\n'});
    } else if (node.localName === 'img') {
      const image = readImage(node);
      if (image) {
        runs.push({marks, image});
      }
    } else if (node.nodeType === Node.ELEMENT_NODE) {
      collectRuns(node.childNodes, addElementMarks(marks, node), runs);
    }
  }
  return runs;
}

/**
 * Returns the runs of one paragraph's inline nodes. Only text, known marks,
 * permitted links and `media:` images are read, so nothing else is rendered.
 */
export function readRuns(nodes) {
  const runs = mergeRuns(collectRuns(nodes, NO_MARKS, []));
  // A final line break is only the placeholder that gives its line a height.
  const hasPlaceholder = runs[runs.length - 1]?.text?.endsWith('\n');
  return hasPlaceholder ? sliceRuns(runs, 0, getRunsLength(runs) - 1) : runs;
}
