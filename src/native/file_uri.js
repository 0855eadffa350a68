const FILE_SCHEME = 'file://';

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme itself, but does not percent-decode. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

/** Returns the last segment of uri, for a picked file that has no name. */
export function getUriFileName(uri) {
  return decodeURIComponent(uri).split('/').pop();
}
