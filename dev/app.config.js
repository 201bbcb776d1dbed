const { name, slug, scheme, version, orientation } = require("../app.json").expo;

// Native settings and config plugins apply only to builds, which are made from the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  platforms: ["ios", "android", "web"],
  web: { favicon: require.resolve("../assets/favicon.png") },
};
