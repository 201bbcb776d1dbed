import fs from "node:fs/promises";

import { createOutputDirectory } from "../../dev/stack/paths";
import { runExpoExport } from "../../dev/stack/processes";

/** Playwright's global set-up. E2E_APP_URL selects a running Metro server and skips the export. */
export default async function exportWebBuild() {
  if (process.env.E2E_APP_URL) {
    return undefined;
  }
  const outputDirectory = createOutputDirectory("web");
  const deleteOutputDirectory = () => fs.rm(outputDirectory, { recursive: true, force: true });
  try {
    await runExpoExport(["--platform", "web", "--output-dir", outputDirectory, "dev"]);
  } catch (error) {
    await deleteOutputDirectory();
    throw error;
  }
  // Workers inherit the environment.
  process.env.E2E_BUILD_DIRECTORY = outputDirectory;
  return deleteOutputDirectory;
}
