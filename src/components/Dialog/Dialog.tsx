import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSystemBack } from '../../hooks';
import { AppText } from '../AppText';
import { Rising } from '../Rising';
import { useStyles } from './Dialog.styles';

/** Without `onClose`, the system's Back does nothing while it is open. */
export function Dialog({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose?(): void }>): ReactElement {
  const styles = useStyles();
  useSystemBack(onClose);
  return (
    <Rising role="dialog" aria-label={title} style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={2} kind="headline">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </Rising>
  );
}
