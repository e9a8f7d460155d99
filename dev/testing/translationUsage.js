import {
  createSourceFile,
  forEachChild,
  isCallExpression,
  isConditionalExpression,
  isStringLiteral,
  isTemplateExpression,
  ScriptTarget,
} from "typescript";
import { readSourceFiles } from "./sourceFiles";

const SOURCE_DIRECTORIES = ["app", "dev/preview/services"];
const TRANSLATE_FUNCTIONS = ["t", "i18n.t"];
// The variables, properties and props whose value is passed to `t` later.
const KEY_NAMES = ["titleKey", "labelKey", "messageKey", "nameKey", "i18nKey"];

function listDescendants(node, descendants = []) {
  forEachChild(node, (child) => {
    descendants.push(child);
    listDescendants(child, descendants);
  });
  return descendants;
}

/** Returns the keys that `expression` can evaluate to, with `*` for a template's substitution. */
function listPossibleKeys(expression) {
  if (isStringLiteral(expression)) return [expression.text];
  if (isConditionalExpression(expression)) {
    return [expression.whenTrue, expression.whenFalse].flatMap(listPossibleKeys);
  }
  if (!isTemplateExpression(expression)) return [];
  const texts = expression.templateSpans.map(({ literal }) => literal.text);
  return [[expression.head.text, ...texts].join("*")];
}

function listNodeKeys(node, sourceFile) {
  if (isCallExpression(node) && TRANSLATE_FUNCTIONS.includes(node.expression.getText(sourceFile))) {
    return listPossibleKeys(node.arguments[0]);
  }
  return KEY_NAMES.includes(node.name?.text) && node.initializer
    ? listPossibleKeys(node.initializer)
    : [];
}

function findNamespace(source) {
  const match = source.match(/useTranslation\((?:"(\w+)")?\)/);
  return match && (match[1] ?? "common");
}

/** A function that receives `t` as an argument is assumed to use its file's first namespace. */
function listFileKeys({ filePath, source }) {
  const sourceFile = createSourceFile(filePath, source, ScriptTarget.Latest);
  return sourceFile.statements.flatMap((statement) => {
    const namespace =
      findNamespace(statement.getText(sourceFile)) ?? findNamespace(source) ?? "common";
    return listDescendants(statement)
      .flatMap((node) => listNodeKeys(node, sourceFile))
      .map((key) => (key.includes(":") ? key : `${namespace}:${key}`));
  });
}

/** Returns a pattern over `namespace:key` for each translation key in the app's source. */
export function listUsedKeyPatterns() {
  const keys = SOURCE_DIRECTORIES.flatMap((directory) =>
    readSourceFiles(directory, /(?<!\.test)\.jsx?$/),
  ).flatMap(listFileKeys);
  return [...new Set(keys)].map(
    (key) => new RegExp(`^${key.replaceAll(".", "\\.").replaceAll("*", "\\w+")}$`),
  );
}
