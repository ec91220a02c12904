// React and React Navigation report many defects only through console.error, and catch what it throws.
// A test that expects an error replaces console.error with `jest.spyOn`.
const {format} = require('node:util')

const messages = []

console.error = (...args) => messages.push(format(...args))

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.splice(0).join('\n')}`)
})
