import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { IconName } from '../../theme';
import { AppText } from '../AppText';
import { IconWell } from '../IconWell';
import { Leaf } from '../Leaf';
import { Stack } from '../Stack';
import { styles } from './EmptyState.styles';

const SHORT_SCREEN = 640;

export interface EmptyStateProps extends PropsWithChildren {
  /** The leaf, unless an icon is given. */
  icon?: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. The children are what can be done about it. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const hasRoomForIcon = useWindowDimensions().height > SHORT_SCREEN;
  return (
    <Stack gap="xl" style={styles.area}>
      {icon ? hasRoomForIcon && <IconWell name={icon} size={72} /> : <Leaf />}
      <Stack gap="sm" style={styles.column}>
        <AppText role="heading" aria-level={2} kind="headline" isCentered>
          {title}
        </AppText>
        <AppText color="inkSoft" isCentered>
          {message}
        </AppText>
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.column}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
