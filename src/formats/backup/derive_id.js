import uuid from 'react-native-uuid';

const ID_NAMESPACE = '6f1d4c0a-52b7-4e39-9a86-3c7e0b5d21f4';

/**
 * Returns the same UUID for the same parts. A record that a restore creates
 * gets a derived id, so that merging the same file again does not duplicate it.
 */
export function deriveId(...parts) {
  return uuid.v5(JSON.stringify(parts), ID_NAMESPACE);
}
