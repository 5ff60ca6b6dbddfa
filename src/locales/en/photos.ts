export const photos = {
  photo: 'Photo',
  add: 'Add photo',
  remove: 'Remove photo',
  camera: 'Camera',
  library: 'Library',
  shutter: 'Take photo',
  fromLibrary: 'Pick from library',
  unreadable: 'That picture could not be read. Try another one.',
  cameraOff: 'The camera is not available',
  enableOnPhone: 'To use it, open Settings, choose Brunoise and turn on Camera.',
  enableInBrowser: "To use it, allow the camera in this site's settings, beside the address bar.",
  openSettings: 'Open settings',
} as const;
