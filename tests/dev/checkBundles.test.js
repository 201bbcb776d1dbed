import { assertProductionSources } from "../../dev/scripts/checkBundles";

test("a package's own dev directory is allowed", () => {
  const sourcePaths = ["/App.js", "/node_modules/expo/src/dev/index.js"];
  expect(() => assertProductionSources("ios", sourcePaths)).not.toThrow();
});

test("a module from dev/ is refused by name", () => {
  expect(() => assertProductionSources("ios", ["/App.js", "/dev/demo/people.js"])).toThrow(
    "/dev/demo/people.js",
  );
});

test("paths in an unknown format are refused", () => {
  expect(() => assertProductionSources("ios", ["App.js", "dev/index.js"])).toThrow("/App.js");
});
