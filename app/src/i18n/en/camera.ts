export const camera = {
  turnTorchOn: 'Turn the torch on',
  turnTorchOff: 'Turn the torch off',
  deniedTitle: 'Camera access is off',
  failedTitle: 'The camera did not start',
  failedMessage: 'Close any other app that uses the camera, then try again.',
};
