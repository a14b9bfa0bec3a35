import type { ReactElement } from 'react';
import { useSubmit } from '../../hooks';
import type { BareInputProps } from '../BareInput';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface AddFieldProps extends BareInputProps {
  value: string;
  onChangeText(text: string): void;
  onAdd(text: string): Promise<void>;
}

/** Adds one entry after another to a list. A refused entry stays in the field. */
export function AddField({ onAdd, ...input }: AddFieldProps): ReactElement {
  const { error, submit } = useSubmit(() => onAdd(input.value).then(() => input.onChangeText('')));
  return (
    <TextField
      {...input}
      error={error}
      autoCorrect={false}
      returnKeyType="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={submit}
      trailing={<Button tone="link" label="Add" onPress={submit} />}
    />
  );
}
