/**
 * hermesc stores about 5 KB of bytecode for each `\p{…}` in a regular expression literal. This
 * Babel plugin has such a literal compiled on first use instead. Each evaluation still gives a new
 * RegExp, so `lastIndex` is never shared.
 */
module.exports = ({ template, types }) => ({
  visitor: {
    RegExpLiteral(path) {
      const { pattern, flags } = path.node;
      if (!/\\[pP]\{/.test(pattern)) return;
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
