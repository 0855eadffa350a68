import round from 'lodash/round';

const UNITS = ['kilobytes', 'megabytes', 'gigabytes'];
const UNIT_FACTOR = 1024;

export function formatFileSize(t, sizeBytes) {
  if (sizeBytes < UNIT_FACTOR) {
    return t('common.sizes.bytes', {size: sizeBytes});
  }
  let size = sizeBytes / UNIT_FACTOR;
  let unitIndex = 0;
  while (size >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    size /= UNIT_FACTOR;
    unitIndex++;
  }
  return t(`common.sizes.${UNITS[unitIndex]}`, {
    size: round(size, size < 10 ? 1 : 0),
  });
}
