const MAX_PATTERN_LENGTH = 120;

/**
 * hermesc stores a regular expression literal's bytecode beside its source, with about 5 KB for each
 * `\p{…}`. This Babel plugin has such a literal, or a long one, compiled on first use instead. Each
 * evaluation still gives a new RegExp, so `lastIndex` is never shared.
 */
module.exports = ({ template, types }) => ({
  visitor: {
    RegExpLiteral(path) {
      const { pattern, flags } = path.node;
      if (pattern.length <= MAX_PATTERN_LENGTH && !/\\[pP]\{/.test(pattern)) return;
      const moduleScope = path.scope.getProgramParent();
      const id = moduleScope.generateUidIdentifier('regExp');
      moduleScope.push({ id });
      path.replaceWith(
        template.expression.ast`new RegExp(${types.cloneNode(id)} ??=
          new RegExp(${types.stringLiteral(pattern)}, ${types.stringLiteral(flags)}))`,
      );
    },
  },
});
