import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double tap. The content never moves out of its viewport. */
export function useZoom() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setTransform(scale: number, x: number, y: number) {
    'worklet';
    const maxX = (viewport.get().width * (scale - 1)) / 2;
    const maxY = (viewport.get().height * (scale - 1)) / 2;
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** `focalPoint`, in viewport coordinates, stays where it is. It defaults to the center. */
  function zoomBy(factor: number, focalPoint?: { x: number; y: number }) {
    'worklet';
    const { scale, x, y } = transform.get();
    const newScale = clamp(scale * factor, 1, MAX_SCALE);
    const ratio = newScale / scale;
    const focalX = focalPoint ? focalPoint.x - viewport.get().width / 2 : 0;
    const focalY = focalPoint ? focalPoint.y - viewport.get().height / 2 : 0;
    setTransform(newScale, focalX + (x - focalX) * ratio, focalY + (y - focalY) * ratio);
  }

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      zoomBy(event.scaleChange, { x: event.focalX, y: event.focalY });
    },
  });
  const pan = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      const { scale, x, y } = transform.get();
      setTransform(scale, x + event.changeX, y + event.changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: (event) => {
      'worklet';
      zoomBy(transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, { x: event.x, y: event.y });
    },
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewport.set({ width: layout.width, height: layout.height });
  }

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  return { gesture, zoomStyle, zoomBy, handleLayout };
}
