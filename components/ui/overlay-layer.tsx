import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

type OverlayLayerProps = {
  children: ReactNode;
};

/** Covers the part of the window that the keyboard leaves free. Only `children` receive touches. */
export function OverlayLayer({ children }: OverlayLayerProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
