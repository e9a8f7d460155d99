/* A browser clips an input's text to its line, which cuts the dots under a final Arabic yeh. */
#root input {
  line-height: 1.8;
}

#root input::placeholder {
  overflow: visible;
}

/* A phone's multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}
