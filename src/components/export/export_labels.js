/** Returns the text that an export adds to the user's own. */
export function createExportLabels(t) {
  return {
    untitled: t('common.untitled'),
    attachments: t('export.labels.attachments'),
    contents: t('export.labels.contents'),
    formatMissingImage: fileName => t('export.labels.missingImage', {fileName}),
  };
}
