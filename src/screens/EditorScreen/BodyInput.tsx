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
import { BareInput, Stack } from '../../components';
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
  /** A hidden input stays mounted, which preserves its scroll offset and selection. */
  isHidden: boolean;
  ref: Ref<BodyHandle>;
}

/** The only component that re-renders on a keystroke. */
export function BodyInput({ draft, autoFocus, isHidden, ref }: BodyInputProps): ReactElement {
  const body = useStore(draft, ({ text }) => text.body);
  const editDraft = useDraftEdit(draft);
  const input = useRef<TextInput>(null);
  const selection = useRef<TextRange>({ start: Infinity, end: Infinity });
  // Set for one frame only: a permanently controlled selection conflicts with typing.
  const [selectionOverride, setSelectionOverride] = useState<TextRange>();
  // iOS reports the selection after the text change, so that event predates the override.
  const ignoresSelectionEvents = useRef(false);

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      ignoresSelectionEvents.current = false;
      setSelectionOverride(undefined);
    });
    return () => cancelAnimationFrame(frame);
  }, [selectionOverride]);

  useEffect(() => {
    if (isHidden) input.current?.blur();
  }, [isHidden]);

  // Moves the caret after appended speech. A native input scrolls to its new selection.
  useEffect(() => {
    return draft.subscribe(({ text, saved }, previous) => {
      const isExternalAppend = text === saved && text.body.length > previous.text.body.length;
      if (!isExternalAppend) return;
      selection.current = { start: text.body.length, end: text.body.length };
      setSelectionOverride(selection.current);
    });
  }, [draft]);

  function getFieldValue(): FieldValue {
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

  function setFieldValue(field: FieldValue): void {
    if (!editDraft({ body: field.text })) return;
    selection.current = field.selection;
    ignoresSelectionEvents.current = true;
    setSelectionOverride(field.selection);
  }

  function onChangeText(nextBody: string): void {
    const continuedList = continueList(getFieldValue(), nextBody);
    if (continuedList) return setFieldValue(continuedList);
    ignoresSelectionEvents.current = false;
    setSelectionOverride(undefined);
    editDraft({ body: nextBody });
  }

  useImperativeHandle(ref, () => ({
    format(change) {
      const field = change(getFieldValue());
      input.current?.focus();
      setFieldValue(field);
    },
  }));

  return (
    // On iOS, `display: 'none'` or a change in view flattening would recreate the native input.
    <Stack fills collapsable={false} aria-hidden={isHidden} style={isHidden && styles.collapsed}>
      <BareInput
        ref={input}
        label="Note body"
        placeholder="Type here, or tap Append and talk."
        multiline
        autoFocus={autoFocus}
        tabIndex={isHidden ? -1 : 0}
        value={body}
        selection={selectionOverride}
        onChangeText={onChangeText}
        onSelectionChange={({ nativeEvent }) => {
          if (!ignoresSelectionEvents.current) selection.current = nativeEvent.selection;
        }}
        style={styles.body}
      />
    </Stack>
  );
}
