import sum from 'lodash/sum';
import {getUtf8ByteLength} from '../../utils/bytes';
import {MAX_BODY_BYTES} from '../../utils/limits';
import {serializeBodies} from '../html/split_body';
import {splitSections} from '../html/split_sections';

/** Bodies get similar sizes, which leaves room to write in each of them. */
function joinIntoBodies(htmlList) {
  const byteLengths = htmlList.map(getUtf8ByteLength);
  const totalBytes = sum(byteLengths);
  const targetBytes = totalBytes / Math.ceil(totalBytes / MAX_BODY_BYTES);
  const bodies = [[]];
  let bodyBytes = 0;
  htmlList.forEach((html, index) => {
    const isOverLimit = bodyBytes + byteLengths[index] > MAX_BODY_BYTES;
    if (isOverLimit || bodyBytes >= targetBytes) {
      bodies.push([]);
      bodyBytes = 0;
    }
    bodies.at(-1).push(html);
    bodyBytes += byteLengths[index];
  });
  return bodies.map(parts => parts.join(''));
}

/** Resolves to the canonical HTML of paragraphs, as one or more bodies. */
export async function serializeInSections(paragraphs, reportProgress) {
  const sections = splitSections(paragraphs);
  const htmlList = [];
  for (const [index, section] of sections.entries()) {
    await reportProgress(index / sections.length);
    htmlList.push(...serializeBodies(section));
  }
  return joinIntoBodies(htmlList);
}
