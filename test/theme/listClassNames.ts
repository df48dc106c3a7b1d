import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

/** Props, properties and variables that hold classes: `className`, `rowClass`, `VARIANT_CLASSES`. */
const CLASS_HOLDER_PATTERN = /class(name|es)?$/i;

/** Returns the strings that `node` can evaluate to, or that are part of its template. */
function listStrings(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isJsxExpression(node) || ts.isSatisfiesExpression(node))
    return listStrings(node.expression);
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(listStrings);
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties
      .filter(ts.isPropertyAssignment)
      .flatMap(({ initializer }) => listStrings(initializer));
  }
  if (!ts.isTemplateExpression(node)) return [];
  return [
    node.head.text,
    ...node.templateSpans.flatMap((span) => [...listStrings(span.expression), span.literal.text]),
  ];
}

function listClassStrings(node: ts.Node): string[] {
  const hasValue =
    ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node);
  if (hasValue && CLASS_HOLDER_PATTERN.test(node.name.getText())) {
    return listStrings(node.initializer);
  }
  return node.getChildren().flatMap(listClassStrings);
}

/** Returns each class that the TypeScript files under `directory` use, once. */
export function listClassNames(directory: string): string[] {
  const classStrings = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .flatMap((fileName) => {
      const source = readFileSync(path.join(directory, fileName), 'utf8');
      if (!/class/i.test(source)) return [];
      return listClassStrings(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(classStrings.join(' ').match(/\S+/g))];
}
