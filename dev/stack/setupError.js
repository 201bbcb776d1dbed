/** A failure that the developer can fix. Its message is one line, printed without a stack trace. */
class SetupError extends Error {}

function runScript(main) {
  main().catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

module.exports = { SetupError, runScript };
