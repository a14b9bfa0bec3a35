import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { styles } from '../../src/screens/EditorScreen/EditorScreen.styles';
import { FONT_FILES } from '../../src/theme';

/** The baseline of the typing benchmark: a controlled input with the editor's style. */
export function BaselineInput(): ReactElement | null {
  const [text, setText] = useState('');
  const [areFontsLoaded] = useFonts(FONT_FILES);
  if (!areFontsLoaded) return null;
  return (
    <TextInput
      aria-label="Baseline input"
      multiline
      value={text}
      onChangeText={setText}
      style={styles.body}
    />
  );
}
