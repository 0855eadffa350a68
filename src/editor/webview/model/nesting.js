const GROUP_TAGS = {
  bulletList: 'ul',
  numberedList: 'ol',
  taskList: 'ul',
  codeBlock: 'pre',
};

/** Returns the tag of the list or code block around a paragraph, or undefined. */
export function getGroupTag(format) {
  return GROUP_TAGS[format.kind];
}

function getContainers(format, previousContainers) {
  const wasQuoted = previousContainers[0]?.tag === 'blockquote';
  let open = previousContainers;
  if (format.isQuoted && (format.startsQuote || !wasQuoted)) {
    open = [{tag: 'blockquote', childCount: 0}];
  } else if (!format.isQuoted && wasQuoted) {
    open = [];
  }

  const outerCount = Number(format.isQuoted) + Math.max(format.depth - 1, 0);
  const containers = open.slice(0, outerCount);
  const tag = getGroupTag(format);
  if (tag) {
    const continuesGroup = open[outerCount]?.tag === tag && !format.startsGroup;
    containers.push(continuesGroup ? open[outerCount] : {tag, childCount: 0});
  }
  return containers;
}

/**
 * Returns `{containers, ordinal}` for each paragraph. `containers` are the
 * quote, lists or code block around it, outermost first; paragraphs inside the
 * same element share the same `{tag}` object. `ordinal` counts from 1 in the
 * innermost container.
 */
export function getNesting(paragraphs) {
  let containers = [];
  return paragraphs.map(({format}) => {
    containers = getContainers(format, containers);
    const parent = containers[containers.length - 1];
    if (parent) {
      parent.childCount += 1;
    }
    return {containers, ordinal: parent?.childCount ?? 1};
  });
}
