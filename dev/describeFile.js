/** Returns what another app receives when it is given the file at path. */
export function describeFile(fileSystem, {path, mime}) {
  // Android's share sheet, which the viewer falls back to, reads only the cache.
  if (!path.startsWith(`${fileSystem.temporaryDirectory}/`)) {
    throw new Error(`${path} is outside temporaryDirectory`);
  }
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return {path, fileName, mime, bytes: fileSystem.readBytes(path)};
}
