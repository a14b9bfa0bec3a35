import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { styles } from './ChipStrip.styles';

export function ChipStrip({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
