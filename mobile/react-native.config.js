const firebase = require('./native/firebase');

// A null platform turns autolinking off there.
const platforms = {
  ...(!firebase.isSetUp.android && { android: null }),
  ...(!firebase.isSetUp.ios && { ios: null }),
};

module.exports = {
  dependencies: Object.fromEntries(firebase.packages.map((name) => [name, { platforms }])),
};
