import escape from 'lodash/escape';
import uniqueId from 'lodash/uniqueId';
import {rotateSize} from '../../jpeg_orientation';
import {fitImageToPage} from '../page_layout';
import {convertToEmus} from './units';

const DRAWING_NAMESPACE = 'http://schemas.openxmlformats.org/drawingml/2006';

const ANGLE_UNITS_PER_DEGREE = 60000;

/** Word processors ignore Exif orientation, so the drawing rotates the stored pixels. */
function renderTransform({isMirrored, rotationDegrees}, size) {
  const angle = rotationDegrees * ANGLE_UNITS_PER_DEGREE;
  return (
    `<a:xfrm rot="${angle}" flipH="${Number(isMirrored)}">` +
    `<a:off x="0" y="0"/><a:ext ${size}/></a:xfrm>`
  );
}

export function renderImage(run, {relationships, pageLayout, indent}) {
  const {entryName, orientation} = run.image;
  // The size of a drawing is the size before its rotation.
  const {width, height} = rotateSize(
    fitImageToPage(run, pageLayout, indent),
    orientation,
  );
  const size = `cx="${convertToEmus(width)}" cy="${convertToEmus(height)}"`;
  const description = escape(run.alt);
  const properties = `id="${uniqueId()}" name="${entryName}" descr="${description}"`;
  return (
    '<w:r><w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0">' +
    `<wp:extent ${size}/><wp:docPr ${properties}/>` +
    `<a:graphic xmlns:a="${DRAWING_NAMESPACE}/main">` +
    `<a:graphicData uri="${DRAWING_NAMESPACE}/picture">` +
    `<pic:pic xmlns:pic="${DRAWING_NAMESPACE}/picture">` +
    `<pic:nvPicPr><pic:cNvPr ${properties}/><pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill><a:blip r:embed="${relationships.getImageId(run.image)}"/>` +
    '<a:stretch><a:fillRect/></a:stretch></pic:blipFill>' +
    `<pic:spPr>${renderTransform(orientation, size)}` +
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>' +
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>'
  );
}
