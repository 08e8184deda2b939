import { useEffect, useRef, useState } from 'react';

/** In viewport heights. Rows own gestures and animations, so few are kept mounted. */
const WINDOW_SIZE = 5;

/** The list's `windowSize`. It grows as a drag scrolls, or the lifted row would be unmounted. */
export function useRenderWindow(isDragging: boolean, viewportHeight: number) {
  const offsetRef = useRef(0);
  const dragStartOffsetRef = useRef(0);
  const [draggedViewportCount, setDraggedViewportCount] = useState(0);
  if (!isDragging && draggedViewportCount > 0) setDraggedViewportCount(0);
  useEffect(() => {
    if (isDragging) dragStartOffsetRef.current = offsetRef.current;
  }, [isDragging]);

  function setScrollOffset(offset: number) {
    offsetRef.current = offset;
    if (!isDragging || viewportHeight === 0) return;
    setDraggedViewportCount(
      Math.ceil(Math.abs(offset - dragStartOffsetRef.current) / viewportHeight),
    );
  }

  // The window extends to both sides of the viewport.
  return { windowSize: WINDOW_SIZE + 2 * draggedViewportCount, setScrollOffset };
}
