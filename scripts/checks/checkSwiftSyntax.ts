// Parses the Swift sources with tree-sitter. This finds syntax errors, and resolves no types.
import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'modules/page-vision/ios';

/** The parser inserts a node without width for a missing token. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  const isInvalid = node.kind() === 'ERROR' || start.index === end.index;
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function listErrorLocations(filePath: string): string[] {
  const root = parse('swift', readFileSync(filePath, 'utf8')).root();
  return findInvalidNodes(root).map((node) => `${filePath}:${node.range().start.line + 1}`);
}

registerDynamicLanguage({ swift: swiftGrammar });

const filePaths = readdirSync(SOURCE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.swift'))
  .map((fileName) => path.join(SOURCE_DIRECTORY, fileName));

assert.notEqual(filePaths.length, 0, `No Swift file in ${SOURCE_DIRECTORY}`);
const errorLocations = filePaths.flatMap(listErrorLocations);
assert.equal(errorLocations.length, 0, `Invalid Swift syntax at:\n${errorLocations.join('\n')}`);
console.log(`Swift syntax is valid in ${filePaths.length} files.`);
