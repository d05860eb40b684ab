export const photos = {
  photo: 'Photo',
  take: 'Take photo',
  library: 'Library',
  chooseFromLibrary: 'Choose from library',
  retake: 'Retake',
  remove: 'Remove photo',
  view: 'View photo',
  capture: 'Capture',
  notDownloaded: 'Photo not on this phone yet',
  unreadable: 'That picture couldn’t be saved. Check your storage, or try another one.',
  camera: {
    deniedTitle: 'Camera is off for Emberlog',
    deniedMessage: 'Choose a photo from your library, or allow the camera in Settings.',
    unavailableTitle: 'The camera isn’t available',
    unavailableMessage: 'Choose a photo from your library instead.',
  },
} as const;
