import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../../hooks';
import { GAP } from '../../theme';
import { styles } from './Page.styles';

/** A screen's scrolling content, inside the page margins. */
export function Page({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const paddingBottom = useBottomInset() + GAP.lg;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}
