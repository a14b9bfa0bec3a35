import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { BareInput } from '../../components';
import { continueList, type Draft } from '../../notes';
import type { FieldValue, TextRange } from '../../types';
import { styles } from './EditorScreen.styles';
import { useDraftEdit } from './useDraftEdit';

export interface BodyHandle {
  /** Changes the text and the selection together, and takes the focus. */
  format(change: (field: FieldValue) => FieldValue): void;
}

interface BodyInputProps {
  draft: Draft;
  autoFocus: boolean;
  ref: Ref<BodyHandle>;
}

/** The only component that a keystroke redraws. */
export function BodyInput({ draft, autoFocus, ref }: BodyInputProps): ReactElement {
  const body = useStore(draft, ({ text }) => text.body);
  const edit = useDraftEdit(draft);
  const input = useRef<TextInput>(null);
  const selection = useRef<TextRange>({ start: Infinity, end: Infinity });
  // Given to the input for one frame only: a standing selection fights the user's typing.
  const [placed, setPlaced] = useState<TextRange>();

  useEffect(() => {
    const frame = requestAnimationFrame(() => setPlaced(undefined));
    return () => cancelAnimationFrame(frame);
  }, [placed]);

  function currentField(): FieldValue {
    const text = draft.getState().text.body;
    const { start, end } = selection.current;
    return {
      text,
      selection: {
        start: Math.min(start, end, text.length),
        end: Math.min(Math.max(start, end), text.length),
      },
    };
  }

  function apply(field: FieldValue): void {
    if (!edit({ body: field.text })) return;
    selection.current = field.selection;
    setPlaced(field.selection);
  }

  function onChangeText(typed: string): void {
    const continued = continueList(currentField(), typed);
    if (continued) return apply(continued);
    setPlaced(undefined);
    edit({ body: typed });
  }

  useImperativeHandle(ref, () => ({
    format(change) {
      const field = change(currentField());
      input.current?.focus();
      apply(field);
    },
  }));

  return (
    <BareInput
      ref={input}
      label="Note body"
      placeholder="Type here, or tap Append and talk."
      multiline
      autoFocus={autoFocus}
      value={body}
      selection={placed}
      onChangeText={onChangeText}
      onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      style={styles.body}
    />
  );
}
