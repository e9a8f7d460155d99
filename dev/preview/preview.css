/* A browser clips an input's text to its line, which cuts the dots under a final Arabic yeh. */
#root input {
  line-height: 1.8;
}

#root input::placeholder {
  overflow: visible;
}
