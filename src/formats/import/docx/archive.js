import {unzipSync} from 'fflate';
import {
  DamagedFileError,
  EncryptedFileError,
  LegacyWordFileError,
} from '../errors';
import {decodeText} from '../decode_text';
import {assertUnpackedSize} from '../limits';

/** Starts a compound file: a .doc file, or a .docx file with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** The name, in UTF-16, of the stream that holds an encrypted .docx file. */
const ENCRYPTED_STREAM_NAME = Array.from('EncryptedPackage').flatMap(
  character => [character.charCodeAt(0), 0],
);
const DIRECTORY_ENTRY_BYTES = 128;

function hasBytesAt(bytes, offset, expectedBytes) {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

function assertNotCompoundFile(bytes) {
  if (!hasBytesAt(bytes, 0, COMPOUND_FILE_SIGNATURE)) {
    return;
  }
  for (let offset = 0; offset < bytes.length; offset += DIRECTORY_ENTRY_BYTES) {
    if (hasBytesAt(bytes, offset, ENCRYPTED_STREAM_NAME)) {
      throw new EncryptedFileError('bytes has an EncryptedPackage stream');
    }
  }
  throw new LegacyWordFileError('bytes is a compound file');
}

/**
 * Checks the sizes that a .docx file declares, without unpacking it. fflate
 * never inflates an entry past its declared size.
 */
export function openArchive(bytes) {
  assertNotCompoundFile(bytes);
  const paths = new Set();
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({name, originalSize}) {
      paths.add(name);
      unpackedBytes += originalSize;
      return false;
    },
  });
  assertUnpackedSize(unpackedBytes);

  function readBytes(path) {
    try {
      return unzipSync(bytes, {filter: ({name}) => name === path})[path];
    } catch (cause) {
      throw new DamagedFileError(`entry ${path} cannot be inflated`, {cause});
    }
  }

  return {
    paths,
    readBytes,
    /** Returns '' for a missing entry. */
    readText: path => (paths.has(path) ? decodeText(readBytes(path)) : ''),
  };
}
