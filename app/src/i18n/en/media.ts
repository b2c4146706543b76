export const media = {
  camera: 'Take a photo',
  library: 'Choose from photos',
  remove: 'Remove photo',
  removeQuestion: 'Remove this photo?',
  cameraDenied: 'Dawam may not use the camera. Allow it in settings, or choose from your photos.',
  pickFailed: 'The photo could not be opened. Try again or choose another.',
  queued: 'Waiting to upload',
  queuedMessage: 'The file is saved on your phone and uploads by itself.',
  refused: 'The file was not uploaded',
  refusalNotice: 'A file was not uploaded. {{reason}}',
  errors: {
    invalid_image: 'The file is not a valid picture. Choose a JPEG, PNG or WebP photo.',
    image_too_large: 'The photo is over 40 megapixels. Choose a smaller one.',
    invalid_pdf: 'The file is not a valid PDF.',
    media_unavailable: 'The file is no longer available. Choose it again.',
  },
};
