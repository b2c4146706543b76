/* react-native-web ignores thumbColor while a Switch is on and draws the thumb teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
