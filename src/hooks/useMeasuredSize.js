import { useCallback, useState } from 'react';

/** Returns a view's size (null before its first layout) and the `onLayout` handler that sets it. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // A hidden view reports an empty layout; its last size is still right when it reappears.
    if (width > 0 && height > 0) {
      setSize((previous) =>
        previous?.width === width && previous.height === height ? previous : { width, height }
      );
    }
  }, []);
  return [size, handleLayout];
}
