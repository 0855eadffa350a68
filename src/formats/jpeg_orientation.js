const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;

/** The ASCII codes of "Exif" and "II". */
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

const UPRIGHT = {isMirrored: false, rotationDegrees: 0};
const ORIENTATIONS_BY_TAG_VALUE = {
  2: {isMirrored: true, rotationDegrees: 0},
  3: {isMirrored: false, rotationDegrees: 180},
  4: {isMirrored: true, rotationDegrees: 180},
  5: {isMirrored: true, rotationDegrees: 270},
  6: {isMirrored: false, rotationDegrees: 90},
  7: {isMirrored: true, rotationDegrees: 90},
  8: {isMirrored: false, rotationDegrees: 270},
};

function readTiffOrientation(view, tiffOffset) {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_SIGNATURE;
  const directoryOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}

function readTagValue(view) {
  if (view.getUint16(0) !== START_OF_IMAGE) {
    return null;
  }
  // Each segment is a two-byte marker, then a length that includes itself.
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    if (
      view.getUint16(offset) === APP1 &&
      view.getUint32(offset + 4) === EXIF_SIGNATURE
    ) {
      return readTiffOrientation(view, offset + 10);
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

/**
 * Returns the Exif orientation of the image that starts with bytes, as
 * {isMirrored, rotationDegrees}: mirror horizontally, then rotate clockwise.
 * Any image but a JPEG with a well-formed tag is upright.
 */
export function readJpegOrientation(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    return ORIENTATIONS_BY_TAG_VALUE[readTagValue(view)] ?? UPRIGHT;
  } catch {
    // An offset in the metadata is outside bytes.
    return UPRIGHT;
  }
}

/** Swaps width and height if orientation is a quarter turn. */
export function rotateSize({width, height}, orientation) {
  return orientation.rotationDegrees % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}
