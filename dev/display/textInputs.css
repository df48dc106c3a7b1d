/* As on a phone, a multiline input grows with its text, and the app draws the focus border. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}
