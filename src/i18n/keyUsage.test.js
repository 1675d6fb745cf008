import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

import en from './en.json';

const SOURCE_DIRECTORY = path.dirname(require.resolve('../App'));
const WILDCARD = '*';
const KEY_SYNTAX = /^\w+(\.[\w*]+)+$/;

function listKeys(node) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? name.replace(/_(one|other)$/, '')
      : listKeys(value).map((key) => `${name}.${key}`),
  );
}

/** Returns the strings that `expression` can evaluate to, with a wildcard for each unknown part. */
function listPossibleStrings(expression) {
  if (expression.isStringLiteral()) return [expression.node.value];
  if (expression.isTemplateLiteral()) {
    return [expression.node.quasis.map((quasi) => quasi.value.cooked).join(WILDCARD)];
  }
  if (expression.isConditionalExpression()) {
    return [expression.get('consequent'), expression.get('alternate')].flatMap(listPossibleStrings);
  }
  if (expression.isArrayExpression()) {
    return expression.get('elements').flatMap(listPossibleStrings);
  }
  if (expression.isIdentifier()) {
    const declaration = expression.scope.getBinding(expression.node.name)?.path;
    if (declaration?.isVariableDeclarator()) return listPossibleStrings(declaration.get('init'));
  }
  return [WILDCARD];
}

// Keys also reach `t` through notices and lookup tables, so any string of this shape is one.
const isKeyLike = (text) => KEY_SYNTAX.test(text) && Object.hasOwn(en, text.split('.')[0]);

function scanSourceFiles() {
  const keyPatterns = [];
  const errorCodes = [];
  const visitor = {
    'StringLiteral|TemplateLiteral'(literal) {
      keyPatterns.push(...listPossibleStrings(literal).filter(isKeyLike));
    },
    CallExpression(call) {
      if (!call.get('callee').isIdentifier({ name: 't' })) return;
      const patterns = listPossibleStrings(call.get('arguments.0'));
      keyPatterns.push(...patterns.filter((pattern) => pattern !== WILDCARD));
    },
    NewExpression(call) {
      if (!call.get('callee').isIdentifier({ name: 'AppError' })) return;
      errorCodes.push(...listPossibleStrings(call.get('arguments.0')));
    },
  };

  for (const fileName of readdirSync(SOURCE_DIRECTORY, { recursive: true })) {
    if (!fileName.endsWith('.js') || fileName.endsWith('.test.js')) continue;
    const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    traverse(parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }), visitor);
  }
  return { keyPatterns, errorCodes };
}

function matchesPattern(key, pattern) {
  return new RegExp(`^${pattern.replaceAll('.', '\\.').replaceAll(WILDCARD, '\\w+')}$`).test(key);
}

const keys = listKeys(en);
const { keyPatterns, errorCodes } = scanSourceFiles();

test('every key in the source has a message', () => {
  const isDefined = (pattern) => keys.some((key) => matchesPattern(key, pattern));

  expect(keyPatterns.filter((pattern) => !isDefined(pattern))).toEqual([]);
});

test('every message is used in the source', () => {
  const isUsed = (key) => keyPatterns.some((pattern) => matchesPattern(key, pattern));

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every AppError code has a message', () => {
  expect(errorCodes).not.toHaveLength(0);
  expect(errorCodes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});
