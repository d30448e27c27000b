/**
 * A browser follows a tap with mouse events at the same point. They would land on a sheet that the
 * tap has just opened, and take the focus from its text field.
 */
export function suppressEmulatedMouseEvents() {
  window.addEventListener('touchend', (event) => {
    if (event.cancelable && event.target.closest('#root [role="button"]')) {
      event.preventDefault();
    }
  });
}
