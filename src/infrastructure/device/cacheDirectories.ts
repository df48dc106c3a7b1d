/** The subdirectory of the cache that holds page renders. */
export const RENDER_DIRECTORY_NAME = 'PageRenders';

/** Every subdirectory of the cache that holds the user's files. The libraries recreate theirs. */
export const TEMPORARY_DIRECTORY_NAMES = [
  RENDER_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];
