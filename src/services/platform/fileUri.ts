const FILE_SCHEME = 'file://';

/** Percent-encodes each segment: native URI parsers treat `#`, `?` and `%` as syntax. */
export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs removes the scheme from a URI but does not percent-decode it. */
export function convertUriToPath(fileUri: string): string {
  if (!fileUri.startsWith(FILE_SCHEME)) {
    throw new Error(`fileUri must start with ${FILE_SCHEME}; received ${fileUri}`);
  }
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
