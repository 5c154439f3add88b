/*
 * A covered screen keeps its layout, as it does on a phone. Without one its rows measure zero, so a list
 * never fills, and goes on to read and draw all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
