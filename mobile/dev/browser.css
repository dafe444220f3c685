/* A native text input has no focus outline and no intrinsic minimum width. */
input,
textarea {
  min-width: 0;
  outline: none;
}
