function isNoteKeyDown({ repeat, ctrlKey, metaKey, altKey, target }) {
  return !repeat && !ctrlKey && !metaKey && !altKey && !target.matches('input, textarea');
}

/** The `computerKeyboard` service over the page's key events. */
export function createBrowserComputerKeyboard() {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const options = { capture: true, signal: controller.signal };
      const handleKeyDown = (event) => {
        if (event.key === 'Meta') {
          // macOS sends no key-up for keys that are released while Command is down.
          listener({ type: 'focusLost' });
        } else if (isNoteKeyDown(event)) {
          listener({ type: 'keyDown', code: event.code });
        }
      };

      window.addEventListener('keydown', handleKeyDown, options);
      window.addEventListener('keyup', ({ code }) => listener({ type: 'keyUp', code }), options);
      window.addEventListener('blur', () => listener({ type: 'focusLost' }), {
        signal: controller.signal,
      });
      return () => controller.abort();
    },
  };
}
