import { useCallback, useState } from 'react';

/** [width, onLayout]. A hidden screen measures 0 on the web, which is ignored. */
export default function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setWidth(Math.round(layout.width));
  }, []);
  return [width, onLayout];
}
