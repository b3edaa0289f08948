/*
 * A phone keeps the layout of a covered screen; the router's browser stack sets `display: none`.
 * FlashList would then measure every row as 0 points tall, and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
