import escape from 'lodash/escape';

/** source must need no escaping: it is a generated path or a data: URI. */
export function renderImageElement({source, width, height, alt}) {
  const size = `width="${width}" height="${height}"`;
  return `<img src="${source}" ${size} alt="${escape(alt)}" />`;
}
