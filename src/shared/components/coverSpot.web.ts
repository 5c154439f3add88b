const cover = document.createElement("div");
// A field that the first click focused keeps the focus.
cover.onmousedown = (event) => event.preventDefault();
// The wheel is meant for the list beneath.
cover.onwheel = () => cover.remove();

let timer: ReturnType<typeof setTimeout> | undefined;

/** Keeps a second click from the browser's own controls, such as a date input, and from selecting text. */
export function coverSpot({ x, y }: { x: number; y: number }, reach: number, ms: number): void {
  cover.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer;
    left: ${x - reach}px; top: ${y - reach}px; width: ${2 * reach}px; height: ${2 * reach}px`;
  if (!cover.isConnected) document.body.append(cover);
  clearTimeout(timer);
  timer = setTimeout(() => cover.remove(), ms);
}
