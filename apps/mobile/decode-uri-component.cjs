// expo-router's query-string requires a function, but the releases of this package with its security fixes are
// ES modules. Metro and Jest give it this file, which can go once expo-router has query-string 9 or none.
module.exports = require('../../node_modules/decode-uri-component/index.js').default;
