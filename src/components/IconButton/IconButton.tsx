import type { ReactElement } from 'react';
import { CENTERED } from '../../theme';
import { Icon, type IconProps } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface IconButtonProps
  extends IconProps, Pick<TouchableProps, 'onPress' | 'disabled' | 'isSelected'> {
  label: string;
}

export function IconButton({
  label,
  onPress,
  disabled,
  isSelected,
  ...icon
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      isSelected={isSelected}
      style={CENTERED}
    >
      <Icon color={isSelected ? 'accent' : 'ink'} {...icon} />
    </Touchable>
  );
}
