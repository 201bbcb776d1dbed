/*
 * On a phone, a screen below the top of the stack keeps its layout. In a browser the navigator sets
 * `display: none` on it, so FlashList measures every row as 0 high and mounts the whole list.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
