/** A Babel plugin that supplies `require.context`, which only the bundler has. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (!path.get('callee').matchesPattern('require.context')) return
      const [folder, ...options] = path.node.arguments
      const absolute = template.expression.ast`require('node:path').resolve(__dirname, ${folder})`
      path.replaceWith(template.expression.ast`require('expo-router/internal/testing').requireContext(${[absolute, ...options]})`)
    }
  }
})
