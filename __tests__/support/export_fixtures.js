import {Buffer} from 'node:buffer';

/** One 16 x 12 picture in each supported format. */
export const IMAGE_FILES = {
  png: {
    fileName: 'mill.png',
    mime: 'image/png',
    dataBase64:
      'iVBORw0KGgoAAAANSUhEUgAAABAAAAAMAQMAAABRKa/CAAAABlBMVEX0olk6fKWbTG/FAAAAEElEQVQI12Ng+M+Ahv6jIwAKKBHveP19XAAAAABJRU5ErkJggg==',
  },
  jpeg: {
    fileName: 'mill.jpg',
    mime: 'image/jpeg',
    dataBase64:
      '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/2wBDAQMDAwQDBAgEBAgQCwkLEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBD/wAARCAAMABADAREAAhEBAxEB/8QAFgABAQEAAAAAAAAAAAAAAAAAAAcI/8QAGhABAAEFAAAAAAAAAAAAAAAAAAMHF1Wk0v/EABYBAQEBAAAAAAAAAAAAAAAAAAAHCP/EABoRAQABBQAAAAAAAAAAAAAAAAADBhdUotL/2gAMAwEAAhEDEQA/AKvdin+f1Z+EwtzU2NvH2o1x6ZydJOGdWpGWQAH/2Q==',
  },
  gif: {
    fileName: 'mill.gif',
    mime: 'image/gif',
    dataBase64:
      'R0lGODlhEAAMAPAAAPSiWTp8pSH5BAAAAAAALAAAAAAQAAwAAAIWhG+hq4jM3IFLJhoswNnyD4biSJZiAQA7',
  },
  webp: {
    fileName: 'mill.webp',
    mime: 'image/webp',
    dataBase64:
      'UklGRkwAAABXRUJQVlA4IEAAAAAQAgCdASoQAAwAAgA0JagCdLoAAv35+GIwAP7vw76bqFehyM581/sl89/o5Ms3U+5k9/26+3v7OTFR7A+jChwA',
  },
};

/** Returns the JPEG picture with an Exif segment that holds the TIFF data tiffHex. */
export function createExifImageFile(tiffHex) {
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHex.replaceAll(' ', ''), 'hex'),
  ]);
  const header = Buffer.from('ffd8ffe10000', 'hex');
  header.writeUInt16BE(payload.length + 2, 4);
  const jpeg = Buffer.from(IMAGE_FILES.jpeg.dataBase64, 'base64');
  const bytes = Buffer.concat([header, payload, jpeg.subarray(2)]);
  return {...IMAGE_FILES.jpeg, dataBase64: bytes.toString('base64')};
}

/** Big-endian TIFF data whose orientation is 6, a clockwise quarter turn. */
export const PORTRAIT_TIFF_HEX =
  '4d4d002a 00000008 0001 0112 0003 00000001 00060000';

export const ATTACHMENT_FILE = {
  kind: 'attachment',
  fileName: 'parish records.txt',
  mime: 'text/plain',
  dataBase64: 'AQID',
};

/** A book of two chapters that uses every format of the editor. */
export const FORMATTED_BOOK = {
  title: 'The Mill at Harrow Ford',
  chapters: [
    {
      title: 'The Flood',
      pages: [
        {
          html:
            '<p>The river rose in the night, and by morning the <b>lower meadow</b> was gone. Anna counted the sacks <i>twice</i> before she woke her father.</p>' +
            '<p>She wrote <u>forty</u>, then <s>fifty</s>, then H<sub>2</sub>O and 12 m<sup>2</sup> in the ledger, under <code>losses</code>, and sent for the <a href="https://example.com/?a=1&amp;b={2}">surveyor</a>.</p>' +
            '<p style="text-align:justify">Nobody in the village could remember water so high, although several claimed to, and the claims grew with each hour that the bridge stayed closed.</p>' +
            '<p style="text-align:center">Closed until further notice</p>' +
            '<p style="text-align:right">The Parish Council</p>' +
            '<blockquote><p>The mill cannot grind<br>with water that is past.</p><ul><li>A proverb</li></ul></blockquote>',
        },
        {
          html: '<p>A week later the mud had dried.</p><p><br></p><p>שלום abc!</p>',
        },
      ],
    },
    {
      title: 'The Repairs',
      pages: [
        {
          title: 'Lists',
          html:
            '<ol><li>Drain the race<ol><li>Close the sluice</li><li>Wait<ul><li>Two days</li></ul></li></ol></li><li>Lift the wheel</li></ol>' +
            '<p>And afterwards:</p><ol><li>Dress the stones</li></ol>' +
            '<ul><li data-checked="true">Order oak</li><li data-checked="false">Pay the carpenter, who has waited since the last flood and says so</li></ul>' +
            '<ul><li>قائمة أولى</li><li data-checked="true">مهمة</li></ul>' +
            '<pre><code>if (level &gt; 3) {\n\topen(sluice);\n}</code></pre>',
        },
        {
          title: 'Drawings',
          files: {...IMAGE_FILES, records: ATTACHMENT_FILE},
          html:
            '<p><img src="media:png" width="2000" height="1500" alt="The mill"></p>' +
            '<p style="text-align:center"><img src="media:jpeg" width="120" height="90"> <img src="media:gif" width="120"> <img src="media:webp" width="120" height="90"></p>',
        },
      ],
    },
  ],
};
