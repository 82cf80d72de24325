import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import type { SgNode } from '@ast-grep/napi';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export interface ParsedSource {
  tree: SgNode;
  /** One line for each, such as `12:5 missing )`. */
  errors: string[];
}

function errorsUnder(parent: SgNode): string[] {
  return parent.children().flatMap(node => {
    const { start, end } = node.range();
    const place = `${start.line + 1}:${start.column + 1}`;
    if (node.kind() === 'ERROR') {
      return [`${place} unexpected ${node.text().split('\n')[0]}`];
    }
    // The parser recovers from a missing token by making up an empty one.
    if (node.isLeaf() && start.index === end.index) {
      return [`${place} missing ${node.kind()}`];
    }
    return errorsUnder(node);
  });
}

export function parseSource(
  language: 'kotlin' | 'swift',
  source: string,
): ParsedSource {
  const tree = parse(language, source).root();
  const errors =
    tree.kind() === 'ERROR' ? ['1:1 unreadable file'] : errorsUnder(tree);
  return { tree, errors };
}
