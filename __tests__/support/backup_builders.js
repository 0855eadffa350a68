/** Builders of backup file records. Each has only the required fields. */

export function buildBackup(fields) {
  return {
    format: 'notebook-backup',
    version: 1,
    createdAt: Date.UTC(2025, 2, 14, 12),
    folders: [],
    items: [],
    chapters: [],
    pages: [],
    media: [],
    settings: {},
    ...fields,
  };
}

export function buildFolder(id, fields) {
  return {id, name: id, parentId: null, createdAt: 1, updatedAt: 1, ...fields};
}

export function buildBook(id, fields) {
  return {
    id,
    kind: 'book',
    title: id,
    folderId: null,
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
    ...fields,
  };
}

export function buildNote(id, fields) {
  return buildBook(id, {kind: 'note', bodyHtml: '<p>Text</p>', ...fields});
}

export function buildChapter(id, bookId, fields) {
  return {id, bookId, title: id, order: 0, ...fields};
}

export function buildPage(id, chapterId, fields) {
  return {
    id,
    chapterId,
    title: id,
    bodyHtml: '<p>Text</p>',
    order: 0,
    updatedAt: 1,
    ...fields,
  };
}

export function buildMedia(id, ownerId, fields) {
  return {
    id,
    ownerType: 'item',
    ownerId,
    kind: 'attachment',
    fileName: `${id}.txt`,
    mime: 'text/plain',
    sizeBytes: 4,
    localPath: `media/${id}`,
    width: null,
    height: null,
    dataBase64: 'ZGF0YQ==',
    ...fields,
  };
}

export function buildVersion(id, ownerId, fields) {
  return {
    id,
    ownerType: 'item',
    ownerId,
    createdAt: 1,
    bodyHtml: `<p>${id}</p>`,
    ...fields,
  };
}

const RED_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';
export const GIF_BASE64 =
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

/** Three notes, one book and two images, with only the required fields. */
export const SAMPLE_CONTENTS = {
  folders: [buildFolder('Travel')],
  items: [
    buildNote('Packing', {
      folderId: 'Travel',
      bodyHtml: '<ul><li data-checked="true">Passport</li></ul>',
    }),
    buildNote('Phrases', {bodyHtml: '<p><b>Olá</b>, 你好, مرحبا 😀</p>'}),
    buildNote('Sketch', {
      bodyHtml: '<p><img src="media:sketch" width="80" height="80" /></p>',
    }),
    buildBook('Novel'),
  ],
  chapters: [buildChapter('Arrival', 'Novel')],
  pages: [
    buildPage('Harbour', 'Arrival', {
      bodyHtml: '<p>Dawn.<img src="media:map" width="40" height="40" /></p>',
    }),
  ],
  media: [
    buildMedia('sketch', 'Sketch', {
      kind: 'image',
      fileName: 'sketch.png',
      mime: 'image/png',
      sizeBytes: 70,
      width: 80,
      height: 80,
      dataBase64: RED_PNG_BASE64,
    }),
    buildMedia('map', 'Harbour', {
      ownerType: 'page',
      kind: 'image',
      fileName: 'map.gif',
      mime: 'image/gif',
      sizeBytes: 42,
      width: 40,
      height: 40,
      dataBase64: GIF_BASE64,
    }),
  ],
};
