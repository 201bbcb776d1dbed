const devConfig = require("../app.config");

module.exports = { ...devConfig, web: { favicon: "../../assets/favicon.png" } };
