import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

/**
 * Covers its parent as a Modal covers the app, for a sheet that has the loading overlay above it.
 * That overlay is a Modal, and two native Modals that close together can freeze an iPhone.
 */
export default function InScreenModal({ onRequestClose, children, 'aria-label': label }) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => back.remove();
  }, [onRequestClose]);

  return (
    <View aria-modal role="dialog" aria-label={label} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
