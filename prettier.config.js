module.exports = {
  printWidth: 120,
  bracketSpacing: false,
  bracketSameLine: true,
  singleQuote: true,
  trailingComma: 'none',
  semi: false,
  arrowParens: 'avoid'
}
