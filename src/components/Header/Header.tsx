import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStack } from '../../hooks';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { NoticeSlot } from '../NoticeSlot';
import { styles } from './Header.styles';

interface HeaderProps extends PropsWithChildren {
  /** A tab has a large title, a page has Back, and a capture screen has neither and shows no notices. */
  kind: 'tab' | 'page' | 'capture';
  title?: string;
}

/** Notices appear over the title, where they cover no control. The children are its buttons. */
export function Header({ kind, title, children }: HeaderProps): ReactElement {
  const navigation = useStack();
  return (
    <View style={[styles.header, styles[kind]]}>
      {kind === 'page' && <IconButton name="back" label="Back" onPress={navigation.goBack} />}
      <View style={styles.titleArea}>
        {title && (
          <AppText
            role="heading"
            aria-level={1}
            kind={kind === 'tab' ? 'display' : 'heading'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {title && kind !== 'capture' && <NoticeSlot style={styles.notice} />}
      </View>
      {children}
    </View>
  );
}
