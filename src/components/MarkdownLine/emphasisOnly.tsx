import {
  createContext,
  use,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Text } from 'react-native';
import { MarkedTokenizer, Renderer, type Token, type Tokens } from 'react-native-marked';
import { parseEmphasis, textOfNodes, type Emphasis, type InlineNode } from '../../text';
import { EMPHASIS_FONTS } from '../../theme';

function contentOf(nodes: readonly InlineNode[]): { text: string; tokens: Token[] } {
  const tokens = nodes.map((node): Token =>
    typeof node === 'string'
      ? { type: 'text', raw: node, text: node }
      : { type: node.kind === 'bold' ? 'strong' : 'em', raw: '', ...contentOf(node.children) },
  );
  return { text: textOfNodes(nodes), tokens };
}

/**
 * Takes the whole line by our own rule, so marked never looks for an image, a link or HTML in it.
 * The line goes as a heading, because the library's time for a paragraph grows with its square.
 */
export class EmphasisTokenizer extends MarkedTokenizer {
  override space(): undefined {}
  override code(): undefined {}
  override fences(): undefined {}

  override heading(line: string): Tokens.Heading {
    return { type: 'heading', depth: 1, raw: line, ...contentOf(parseEmphasis(line)) };
  }
}

const IsEmphasized = createContext(false);

/** Each face is a font of its own, so emphasis within emphasis has to know that it is. */
function Emphasized({ kind, children }: PropsWithChildren<{ kind: Emphasis }>): ReactElement {
  const fontFamily = EMPHASIS_FONTS[use(IsEmphasized) ? 'both' : kind];
  return (
    <Text style={{ fontFamily }}>
      <IsEmphasized value>{children}</IsEmphasized>
    </Text>
  );
}

export class EmphasisRenderer extends Renderer {
  override heading(content: ReactNode): ReactNode {
    return content;
  }

  override text(content: ReactNode): ReactNode {
    return content;
  }

  override strong(content: ReactNode): ReactNode {
    return (
      <Emphasized key={this.getKey()} kind="bold">
        {content}
      </Emphasized>
    );
  }

  override em(content: ReactNode): ReactNode {
    return (
      <Emphasized key={this.getKey()} kind="italic">
        {content}
      </Emphasized>
    );
  }
}
