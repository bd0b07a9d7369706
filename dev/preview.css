/* A multiline TextInput grows with its text on a phone. A textarea does not by default. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a phone. Without one, a list mounts all of its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
