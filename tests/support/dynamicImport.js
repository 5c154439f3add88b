// Jest cannot run import() without experimental flags, so Babel makes it a require().
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (call.node.callee.type !== "Import") return;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => {
        const loaded = require(${call.node.arguments[0]});
        return loaded.__esModule ? loaded : { ...loaded, default: loaded };
      })`);
    },
  },
});
