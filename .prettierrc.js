module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  proseWrap: 'never',
  singleQuote: true,
  trailingComma: 'all',
};
