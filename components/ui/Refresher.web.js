import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useRefresh from '../../hooks/useRefresh';
import { colors } from '../../styles/theme';

const TRIGGER = 48;

/** Pull to refresh for touch browsers, where React Native's own control does nothing. */
export default function Refresher({ onRefresh, style, children }) {
  const [refreshing, refresh] = useRefresh(onRefresh);
  const [pulled, setPulled] = useState(0);
  const startY = useRef(null);

  function begin({ currentTarget, target, touches }) {
    const atTop = currentTarget.contains(target) && currentTarget.lastChild.scrollTop <= 0;
    startY.current = atTop ? touches[0].pageY : null;
  }

  function pull({ touches }) {
    if (startY.current === null) return;
    setPulled(Math.min(TRIGGER, Math.max(0, (touches[0].pageY - startY.current - 20) / 2)));
  }

  function release() {
    if (pulled === TRIGGER) refresh();
    setPulled(0);
  }

  const height = refreshing ? TRIGGER : pulled;
  return (
    <View
      style={style}
      onTouchStart={begin}
      onTouchMove={pull}
      onTouchEnd={release}
      onTouchCancel={release}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-hidden
          color={colors.accent}
          style={[styles.spinner, { height, opacity: height / TRIGGER }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { overflow: 'hidden' } });
