import escape from 'lodash/escape';

const TYPE_PREFIX =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Collects the links and images that the body refers to by relationship id. */
export function createRelationships() {
  const idsByAttributes = new Map();

  function getId(attributes) {
    if (!idsByAttributes.has(attributes)) {
      idsByAttributes.set(attributes, `rIdBody${idsByAttributes.size + 1}`);
    }
    return idsByAttributes.get(attributes);
  }

  return {
    getLinkId: url =>
      getId(
        `Type="${TYPE_PREFIX}/hyperlink" Target="${escape(
          url,
        )}" TargetMode="External"`,
      ),

    getImageId: image =>
      getId(`Type="${TYPE_PREFIX}/image" Target="media/${image.entryName}"`),

    renderElements: () =>
      Array.from(
        idsByAttributes,
        ([attributes, id]) => `<Relationship Id="${id}" ${attributes}/>`,
      ).join(''),
  };
}
