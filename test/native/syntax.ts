import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const MOBILE = join(import.meta.dirname, '../../apps/mobile');

// These are tree-sitter's grammars, already built. They know syntax and nothing of types.
registerDynamicLanguage({ swift, kotlin });

export const readSource = (path) => readFileSync(join(MOBILE, path), 'utf8');

export const nativeFiles = ['modules', 'targets']
  .flatMap((top) =>
    readdirSync(join(MOBILE, top), { recursive: true }).map((path) => join(top, path)),
  )
  .filter((path) => /\.(swift|kt)$/.test(path) && !/[\\/](generated|build)[\\/]/.test(path));

export function treeOf(path, text = readSource(path)) {
  return parse(path.endsWith('.kt') ? 'kotlin' : 'swift', text).root();
}

/** Where the parser skipped text, or made up a token that was missing. */
export function faultsIn(node) {
  const { start, end } = node.range();
  const faulty = node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index);
  return faulty ? [`line ${start.line + 1}: ${node.kind()}`] : node.children().flatMap(faultsIn);
}

/** A Swift type's stored properties with their types, or an enum's cases with their values. */
export function membersOf(name, trees) {
  const declaration = trees
    .flatMap((tree) => tree.findAll({ rule: { kind: 'class_declaration' } }))
    .find((node) => node.field('name').text() === name);
  const members = declaration
    .field('body')
    .children()
    .map((member) => /^(?:let|var|case) (\w+)(?::| =) ([^{]+)$/.exec(member.text())?.slice(1));
  return Object.fromEntries(members.filter(Boolean));
}
