import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { RADII } from '@/constants/theme';

import { ModalPortal } from './modal-portal';
import { Text } from './text';

type DialogProps = {
  visible: boolean;
  title: string;
  /** Called for the back gesture and a tap on the backdrop. */
  onDismiss: () => void;
  /** Mounted each time the dialog opens. */
  children: ReactNode;
};

export function Dialog({ visible, title, onDismiss, children }: DialogProps) {
  return (
    <ModalPortal visible={visible}>
      <PaperDialog visible={visible} onDismiss={onDismiss} style={styles.surface}>
        <View role="dialog" aria-label={title} className="shrink">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </PaperDialog>
    </ModalPortal>
  );
}

type DialogActionsProps = {
  /** Buttons with the class `grow`. They wrap when their labels do not fit one row. */
  children: ReactNode;
};

export function DialogActions({ children }: DialogActionsProps) {
  return <View className="flex-row flex-wrap-reverse gap-2 pt-2">{children}</View>;
}

const styles = StyleSheet.create({
  surface: { flexShrink: 1, marginVertical: 16, borderRadius: RADII.sheet },
});
