import { useState, type ReactElement } from 'react';
import { useMarkdown } from 'react-native-marked';
import { AppText, type AppTextProps } from '../AppText';
import { EmphasisRenderer, EmphasisTokenizer } from './emphasisOnly';

/** One line of light markdown, after its list mark. */
export function MarkdownLine({
  source,
  ...props
}: AppTextProps & { source: string }): ReactElement {
  const [options] = useState(() => ({
    tokenizer: new EmphasisTokenizer(),
    renderer: new EmphasisRenderer(),
  }));
  // A space gives an empty line its height.
  return (
    <AppText kind="written" selectable {...props}>
      {useMarkdown(source || ' ', options)}
    </AppText>
  );
}
