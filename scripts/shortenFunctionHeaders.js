/** The 256th most used property name in the bundle has about 100 references. */
const REFERENCE_COUNT = 500;

/**
 * hermesc adds 40 bytes to a function's header unless its name is among the 256 most used property
 * names. This Babel plugin makes the empty name of some 15,000 anonymous functions one of them, by
 * exporting a function that refers to it often. Nothing calls that function.
 */
module.exports = ({ template }) => ({
  visitor: {
    Program(path) {
      const body = "object[''];".repeat(REFERENCE_COUNT);
      const code = `export function readEmptyProperty(object) { ${body} }`;
      path.pushContainer('body', template.statement.ast(code));
    },
  },
});
