import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

// The library has no public way to find the gesture of a ReanimatedSwipeable.
const { findGesture } = jest.requireActual(
  'react-native-gesture-handler/lib/module/handlers/handlersRegistry',
);

function getRow(item) {
  return screen.getByTestId(`swipeable-${item.id}`);
}

export async function swipeLeft(item) {
  const [detector] = getRow(item).queryAll((node) => 'handlerTags' in node.props);
  const [container] = getRow(item).queryAll((node) => 'onLayout' in node.props);
  await fireEvent(container, 'layout', { nativeEvent: { layout: { width: 100, height: 56 } } });
  await act(async () => {
    fireGestureHandler(findGesture(detector.props.handlerTags[0]), [
      { translationX: 0 },
      { translationX: -75 },
      { translationX: -150 },
    ]);
    await jest.advanceTimersByTimeAsync(1000);
  });
}

/** Whether the content of the row of `item` has moved aside. */
export function isSwipedOpen(item) {
  return (
    getRow(item).queryAll(
      (node) => node.props.jestAnimatedStyle?.value?.pointerEvents === 'box-only',
    ).length > 0
  );
}
