const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

registerDynamicLanguage({
  kotlin: require('@ast-grep/lang-kotlin'),
  swift: require('@ast-grep/lang-swift'),
});

function collectErrors(node) {
  // tree-sitter recovers from a missing token by inserting a leaf with no text.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(collectErrors);
}

/** Parses `source` with the tree-sitter grammar of `language`. It does not check names or types. */
function findSyntaxErrors(language, source) {
  return collectErrors(parse(language, source).root());
}

module.exports = { findSyntaxErrors };
