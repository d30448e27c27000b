import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height from the screen's bottom edge that the software keyboard covers. */
export function useSoftwareKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0
  );

  useEffect(() => {
    // Android has no event before the keyboard moves.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, (event) =>
        setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height above the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
}
