/** Returns what another app receives when it is given the file at path. */
export function describeFile(fileSystem, {path, mime}) {
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return {path, fileName, mime, bytes: fileSystem.readBytes(path)};
}
