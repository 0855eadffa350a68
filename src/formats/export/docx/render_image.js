import escape from 'lodash/escape';
import uniqueId from 'lodash/uniqueId';
import {fitImageToPage} from '../page_layout';
import {convertToEmus} from './units';

const DRAWING_NAMESPACE = 'http://schemas.openxmlformats.org/drawingml/2006';

export function renderImage(run, {relationships, pageLayout, indent}) {
  const {width, height} = fitImageToPage(run, pageLayout, indent);
  const size = `cx="${convertToEmus(width)}" cy="${convertToEmus(height)}"`;
  const {entryName} = run.image;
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
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm>` +
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>' +
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>'
  );
}
