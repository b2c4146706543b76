export const media = {
  errors: {
    invalid_image: 'The file is not a valid picture. Choose a JPEG, PNG or WebP photo.',
    image_too_large: 'The photo is over 40 megapixels. Choose a smaller one.',
    invalid_pdf: 'The file is not a valid PDF.',
    media_unavailable: 'The uploaded file is no longer available. Choose it again.',
  },
};
