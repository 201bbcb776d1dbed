const { EventEmitter, once } = require("node:events");
const { buffer } = require("node:stream/consumers");

const PostalMime = require("postal-mime");
const { SMTPServer } = require("smtp-server");

const MESSAGE_TIMEOUT_MS = 20_000;

async function parseMessage(stream, envelope) {
  const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
  const code = subject.match(/^\d{6}\b/)?.[0] ?? null;
  return { to: envelope.rcptTo[0].address.toLowerCase(), subject, text, code };
}

/** An SMTP server on a free loopback port. A message is `{to, subject, text, code}`. */
async function startMailReceiver({ onMessage } = {}) {
  const events = new EventEmitter().setMaxListeners(0);
  const unreadMessages = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope).then((message) => {
        unreadMessages.push(message);
        onMessage?.(message);
        events.emit("message");
        callback();
      }, callback);
    },
  });
  smtpServer.on("error", (error) => console.error(`Mail receiver: ${error.message}`));
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");

  /** Takes the oldest unread message to `email` that satisfies `predicate`. */
  async function waitForMessage(email, predicate = () => true) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    const isMatch = (message) => message.to === email.toLowerCase() && predicate(message);
    while (!unreadMessages.some(isMatch)) {
      await once(events, "message", { signal }).catch(() => {
        throw new Error(`No matching message to=${email} within ${MESSAGE_TIMEOUT_MS} ms`);
      });
    }
    return unreadMessages.splice(unreadMessages.findIndex(isMatch), 1)[0];
  }

  return {
    port: smtpServer.server.address().port,
    waitForMessage,
    waitForCode: async (email) => (await waitForMessage(email, (message) => message.code)).code,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { startMailReceiver };
