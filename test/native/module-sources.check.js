const { describe, expect, it } = require('@jest/globals');
const fs = require('node:fs');
const path = require('node:path');

const { findSyntaxErrors } = require('./find-syntax-errors');
const { PROJECT_ROOT } = require('./project-copy');

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/beacon-region');
const fileNames = fs.readdirSync(MODULE_DIRECTORY, { recursive: true });

function readSource(fileName) {
  const relativePath = fileNames.find((name) => name.endsWith(fileName));
  return fs.readFileSync(path.join(MODULE_DIRECTORY, relativePath), 'utf8');
}

function findNames(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]).sort();
}

describe.each([
  { language: 'swift', extension: '.swift', invalidSource: 'func run() { start( }' },
  { language: 'kotlin', extension: '.kt', invalidSource: 'fun run() { start( }' },
])('$language', ({ language, extension, invalidSource }) => {
  it.each(fileNames.filter((name) => name.endsWith(extension)))('parses %s', (name) => {
    expect(findSyntaxErrors(language, readSource(name))).toEqual([]);
  });

  it('reports an unclosed parenthesis', () => {
    expect(findSyntaxErrors(language, invalidSource)).not.toEqual([]);
  });
});

describe('the TypeScript declaration', () => {
  const METHOD_PATTERN = /^ {2}(\w+)\(/gm;
  const NATIVE_FUNCTION_PATTERN = /Function\("(\w+)"\)/g;
  const declaration = readSource('index.ts');

  it('lists the functions that Swift defines', () => {
    expect(findNames(readSource('Module.swift'), NATIVE_FUNCTION_PATTERN)).toEqual(
      findNames(declaration, METHOD_PATTERN),
    );
  });

  it('marks every function that Kotlin lacks as iOS only', () => {
    const androidDeclaration = declaration.replace(/iOS only.*\n.*/g, '');

    expect(findNames(readSource('Module.kt'), NATIVE_FUNCTION_PATTERN)).toEqual(
      findNames(androidDeclaration, METHOD_PATTERN),
    );
  });
});
