import type { ReactElement } from 'react';
import type { Menu } from '../../stores';
import { OptionRow } from '../OptionRow';
import { Sheet, type Closable } from '../Sheet';

export function MenuSheet({ title, commands, onClose }: Menu & Closable): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {commands.map(({ run, ...look }, index) => (
        <OptionRow
          key={index}
          {...look}
          trailing={null}
          onPress={() => {
            onClose();
            return run();
          }}
        />
      ))}
    </Sheet>
  );
}
